export { type Attachment, attachPlan } from './attach';
export { type OwnPlan, useOwnPlans, useUnsyncedPlanCount, useWaitingEdit } from './own';
export { discardRefusedChanges, queueDeletion, queueEdit } from './queue';
export { syncChange } from './sync';

export { type Attachment, attachPlan } from './attach';
export { type OwnPlan, type SyncState, useOwnPlans } from './own';
export { discardRefusedChanges, queueDeletion, queueEdit, useUnsyncedPlanCount } from './queue';
export { syncChange } from './sync';

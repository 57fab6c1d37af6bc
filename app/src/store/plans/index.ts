export { attachPlan } from './attach';
export { substitutesWith, usePlanSummary, useSessionPlan } from './onSession';
export { type OwnPlan, useOwnPlans, useUnsyncedPlanCount } from './own';
export { type Attachment, discardRefusedChanges, queueDeletion, queueEdit } from './queue';
export { syncChange } from './sync';

// One chunk for all later screens, because Metro moves whatever two chunks share, such as zod,
// into a script that the first screen waits for.
import '@/i18n/allTexts';

export * as screens from './registry/laterScreens';
export { PushHost } from '@/components/features/inbox/PushHost';
export { AdminRail } from './AdminRail';

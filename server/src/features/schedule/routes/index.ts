import type { Feature } from '../../../platform/feature';
import { followUpChore } from '../followUp';
import { answerRoutes } from './answerRoutes';
import { planningRoutes } from './planningRoutes';
import { sessionRoutes } from './sessionRoutes';
import { swapRoutes } from './swapRoutes';

export const schedule: Feature = {
  routes: [...sessionRoutes, ...swapRoutes, ...answerRoutes, ...planningRoutes],
  chores: [followUpChore],
};

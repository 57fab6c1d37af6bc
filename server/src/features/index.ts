import type { Feature } from '../platform/feature';
import { upkeep } from '../platform/upkeep';
import { directory } from './directory/routes';
import { notifications } from './notifications/routes';

export const features: Feature[] = [
  // One a line, in alphabetical order.
  directory,
  notifications,
  upkeep,
];

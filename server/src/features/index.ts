import type { Feature } from '../platform/feature';
import { upkeep } from '../platform/upkeep';
import { account } from './account/routes';
import { auth } from './auth/routes';
import { chat } from './chat/routes';
import { directory } from './directory/routes';
import { notifications } from './notifications/routes';
import { staff } from './staff/routes';

export const features: Feature[] = [
  // One a line, in alphabetical order.
  account,
  auth,
  chat,
  directory,
  notifications,
  staff,
  upkeep,
];

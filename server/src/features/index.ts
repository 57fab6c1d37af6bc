import type { Feature } from '../platform/feature';
import { platformFeature } from '../platform/platformFeature';
import { account } from './account/routes';
import { auth } from './auth/routes';
import { calendar } from './calendar/routes';
import { chat } from './chat/routes';
import { directory } from './directory/routes';
import { events } from './events/routes';
import { hours } from './hours/routes';
import { notifications } from './notifications/routes';
import { plans } from './plans/routes';
import { schedule } from './schedule/routes';
import { followPlanChange } from './schedule/sessionPlans';
import { staff } from './staff/routes';
import { status } from './status/routes';
import { timetable } from './timetable/routes';

export const features: Feature[] = [
  account,
  auth,
  calendar,
  chat,
  directory,
  events,
  hours,
  notifications,
  plans(followPlanChange),
  schedule,
  staff,
  status,
  timetable,
  platformFeature,
];

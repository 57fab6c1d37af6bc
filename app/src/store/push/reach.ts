import type { Reach } from '@inhopp/contract/notifications';
import { notificationsApi } from '@/api/services/notifications';
import { defineResource } from '../loader';

export const myReach = defineResource({ name: 'reach', load: notificationsApi.reach });

/** Resolves with the route that took it. A test may also show that a device is gone. */
export async function sendTest(): Promise<Reach> {
  const { sentBy } = await notificationsApi.sendTest();
  myReach.invalidate();
  return sentBy;
}

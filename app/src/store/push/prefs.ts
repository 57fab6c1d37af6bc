import type { PushSwitches } from '@inhopp/contract/notifications';
import { notificationsApi } from '@/api/services/notifications';
import { defineResource } from '../loader';

export const pushPrefs = defineResource({ name: 'pushPrefs', load: notificationsApi.prefs });

export async function switchPush(topic: keyof PushSwitches, on: boolean): Promise<void> {
  await notificationsApi.changePrefs({ [topic]: on });
  // The answer may be older than another switch's, so only this one is taken from it.
  pushPrefs.patch((prefs) => ({ ...prefs, [topic]: on }));
}

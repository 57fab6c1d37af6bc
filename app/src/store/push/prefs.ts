import type { PrefsChange } from '@inhopp/contract/notifications';
import { notificationsApi } from '@/api/services/notifications';
import { defineResource } from '../loader';
import { myReach } from './reach';

export const pushPrefs = defineResource({ name: 'pushPrefs', load: notificationsApi.prefs });

export async function switchPush(choice: keyof PrefsChange, on: boolean): Promise<void> {
  await notificationsApi.changePrefs({ [choice]: on });
  // The answer may be older than another switch's, so only this one is taken from it.
  pushPrefs.patch((prefs) => ({ ...prefs, [choice]: on }));
  myReach.invalidate();
}

import type { OwnData } from '@inhopp/contract/account';
import type { Caller } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { exportMessages } from '../chat/erase';
import { conceptsOf } from '../directory/concepts';
import { gymsOf } from '../directory/gyms';
import { exportDevices } from '../notifications/devices';
import { readPrefs } from '../notifications/prefs';
import { plansOf } from '../plans/planSql';
import { exportSchedule } from '../schedule/people';
import { ownProfile } from './profile';

export async function exportOwnData(db: Queries, caller: Caller): Promise<OwnData> {
  const { id, chainId } = caller;
  return {
    exportedAt: new Date().toISOString(),
    profile: await ownProfile(db, caller),
    plans: await plansOf(db, id),
    ...(await exportSchedule(db, id)),
    messages: await exportMessages(db, id),
    notificationPrefs: await readPrefs(db, id),
    devices: await exportDevices(db, id),
    gyms: await gymsOf(db, chainId),
    concepts: await conceptsOf(db, chainId),
  };
}

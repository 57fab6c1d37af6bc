import type { Database, Transaction } from '../../platform/database/database';
import { backUpSnapshot, BackupUnderWayError } from '../../platform/database/embedded/snapshot';
import { sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { notify } from '../notifications/notify';

const retryMs = 3_600_000;

/** Whether it has been 03:00, where most gyms are, since that backup or else since the set-up. */
async function isDue(db: Database, latest: string | undefined): Promise<boolean> {
  const [due] = await db.column<boolean | null>(sql`
    select coalesce(${latest}, (select min(created_at) from users))
      < date_trunc('day', now() - interval '3 hours', mode() within group (order by timezone))
        + interval '3 hours'
    from gyms`);
  return due ?? false;
}

async function tellAdminsOnceADay(tx: Transaction): Promise<void> {
  const userIds = await tx.column<string>(sql`
      select id from users u where role = 'admin' and not exists (
        select from notifications
        where user_id = u.id and kind = 'backup_failed' and created_at > now() - interval '1 day')`);
  await notify(tx, [{ userIds, kind: 'backup_failed', actorId: null, session: null, count: 1 }]);
}

/** A server that was off at night makes up for it when it starts. A failure is retried hourly. */
export async function backUpIfDue(
  { db, backups, log, settings }: Services,
  stopping: AbortSignal,
): Promise<void> {
  if (!backups || (backups.failure && Date.now() < backups.failure.at + retryMs)) return;
  if (!(await isDue(db, (await backups.latest())?.at))) return;
  try {
    const file = await backups.save('nightly', (path) =>
      backUpSnapshot(db.pool, settings.DATA_DIR, path, { signal: stopping }),
    );
    backups.failure = undefined;
    log.info({ file }, 'Saved the nightly backup');
  } catch (err) {
    if (stopping.aborted || err instanceof BackupUnderWayError) return;
    backups.failure = { at: Date.now(), error: err };
    log.error({ err }, 'The nightly backup failed');
    await db.transaction(tellAdminsOnceADay, { evenIfDiskIsFull: true });
  }
}

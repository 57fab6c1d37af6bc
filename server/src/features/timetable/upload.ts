import type { ImportChoices } from '@inhopp/contract/timetable';
import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import type { Source } from './draft';
import { directoryOf, knownNames, matchNames } from './names';
import { parseTimetable } from './parsing';

/** Reading a file is slow, so it is done before any transaction. */
export async function readUpload(
  db: Queries,
  caller: Member,
  file: Buffer,
  { gymId, choices = {} }: { gymId: string; choices?: ImportChoices },
): Promise<Source> {
  requireGym(caller, gymId);
  const directory = await directoryOf(db, caller);
  const [timezone, another] = new Set(directory.myGyms.map((gym) => gym.timezone));
  const parsed = await parseTimetable(file, {
    known: knownNames(directory),
    today: new Date().toISOString().slice(0, 10),
    timezone: another ? undefined : timezone,
    choices,
  });
  return {
    kind: 'import',
    choices,
    read: async (_db, names) => ({
      ...parsed,
      unmatched: await matchNames(parsed.rows, names, gymId, choices.names),
    }),
  };
}

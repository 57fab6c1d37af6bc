import type {
  ImportChoices,
  SavedImport,
  TimetablePreview,
  WeekCopy,
} from '@inhopp/contract/timetable';
import { timetableApi, type ExportedPeriod, type TimetableUpload } from '@/api/services/timetable';
import { currentLanguage, t } from '@/i18n';
import { shareTextFile } from '@/services/shareFile';
import { directory } from './directory';
import { isRefusal } from './failures';
import { defineResource } from './loader';
import { selections } from './sessions/sync';

export type { ExportedPeriod };

/** At one gym, or without one at all that I run. */
export const plannedWeeks = defineResource({
  name: 'plannedWeeks',
  stored: false,
  load: timetableApi.weeks,
});

/** The imports and copies that can be undone, newest first. */
export const batches = defineResource({
  name: 'batches',
  stored: false,
  load: timetableApi.batches,
});

export const undoPreview = defineResource({
  name: 'undoPreview',
  stored: false,
  load: timetableApi.previewUndo,
});

/** Until the admin has decided, a review shows its changed rows as applied, and not as doubles. */
const applying = <Call extends { choices?: ImportChoices }>(call: Call): Call => ({
  ...call,
  choices: { changed: 'apply', ...call.choices },
});

/** The answer carries no sessions, and the socket that would may be down. */
function fetchAgain<Answer>(answer: Answer): Answer {
  for (const resource of [selections, directory, plannedWeeks, batches]) resource.invalidate();
  return answer;
}

export const previewTimetable = (upload: TimetableUpload): Promise<TimetablePreview> =>
  timetableApi.preview(applying(upload));

export const saveTimetable = (upload: TimetableUpload, key: string): Promise<SavedImport> =>
  timetableApi.save(applying(upload), key).then(fetchAgain);

export const previewCopy = (copy: WeekCopy): Promise<TimetablePreview> =>
  timetableApi.previewCopy(applying(copy));

export const copyWeek = (copy: WeekCopy, key: string): Promise<SavedImport> =>
  timetableApi.copy(applying(copy), key).then(fetchAgain);

export async function undoBatch(id: string, version: string, key: string): Promise<void> {
  try {
    await timetableApi.undo(id, version, key).then(fetchAgain);
    batches.patch((list) => list.filter((batch) => batch.id !== id));
  } catch (error) {
    if (isRefusal(error, 'review_outdated')) await undoPreview.refresh(id);
    throw error;
  }
}

export const shareTimetable = (period: ExportedPeriod): Promise<void> =>
  timetableApi.share(period, t('terms.export.fileName', { from: period.from, to: period.to }));

export async function shareSampleTimetable(): Promise<void> {
  const text = await timetableApi.sample(currentLanguage());
  // Reading it as text drops the byte-order mark, without which Excel garbles Å, Ä and Ö.
  await shareTextFile(
    t('timetable.file.sampleName'),
    'text/csv',
    text.replace(/^\uFEFF?/, '\uFEFF'),
  );
}

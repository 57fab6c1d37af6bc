import { limits } from '@inhopp/contract/limits';
import type {
  ImportChoices,
  SavedImport,
  TimetablePreview,
  WeekCopy,
} from '@inhopp/contract/timetable';
import { RequestError } from '@/api/requestError';
import { timetableApi, type ExportedPeriod, type TimetableUpload } from '@/api/services/timetable';
import { currentLanguage, t } from '@/i18n';
import type { LocalFile } from '@/services/localFile';
import { pickDocument } from '@/services/pickDocument';
import { shareTextFile } from '@/services/shareFile';
import { directory } from './directory';
import { isRefusal } from './failures';
import { defineResource } from './loader';
import { selections } from './sessions/sync';

export type { ExportedPeriod };

// Android and Windows each have their own name for CSV.
const fileTypes = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const pickTimetable = (): Promise<LocalFile | undefined> => pickDocument(fileTypes);

/** Every step sends the file, and a browser will not reread one that has since been saved again. */
export async function holdTimetable(file: LocalFile): Promise<LocalFile> {
  if ((file.size ?? 0) > limits.timetableBytes) {
    throw new RequestError('too_large', 413, { megabytes: limits.timetableBytes / 1024 / 1024 });
  }
  return { ...file, blob: file.blob && new Blob([await file.blob.arrayBuffer()]) };
}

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

import { limits } from '@inhopp/contract/limits';
import type { ImportTotals } from '@inhopp/contract/timetable';
import { RequestError } from '@/api/requestError';
import { timetableApi, type TimetableUpload } from '@/api/services/timetable';
import { currentLanguage, t } from '@/i18n';
import type { LocalFile } from '@/services/localFile';
import { pickDocument } from '@/services/pickDocument';
import { shareTextFile } from '@/services/shareFile';
import { directory } from './directory';
import { selections } from './sessions/sync';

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

export const previewTimetable = timetableApi.preview;

export async function saveTimetable(
  upload: TimetableUpload,
  idempotencyKey: string,
): Promise<ImportTotals> {
  const totals = await timetableApi.save(upload, idempotencyKey);
  selections.invalidate();
  directory.invalidate();
  return totals;
}

export async function shareSampleTimetable(): Promise<void> {
  const text = await timetableApi.sample(currentLanguage());
  // Reading it as text drops the byte-order mark, without which Excel garbles Å, Ä and Ö.
  await shareTextFile(
    t('timetable.file.sampleName'),
    'text/csv',
    text.replace(/^\uFEFF?/, '\uFEFF'),
  );
}

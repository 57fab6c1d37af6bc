import { limits } from '@inhopp/contract/limits';
import { RequestError } from '@/api/requestError';
import type { LocalFile } from '@/services/localFile';
import { pickDocument } from '@/services/pickDocument';

// Android and Windows each have their own name for CSV.
const fileTypes = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const pickSpreadsheet = (): Promise<LocalFile | undefined> => pickDocument(fileTypes);

/** Every step sends the file, and a browser will not reread one that has since been saved again. */
export async function holdSpreadsheet(file: LocalFile): Promise<LocalFile> {
  if ((file.size ?? 0) > limits.timetableBytes) {
    throw new RequestError('too_large', 413, { megabytes: limits.timetableBytes / 1024 / 1024 });
  }
  return { ...file, blob: file.blob && new Blob([await file.blob.arrayBuffer()]) };
}

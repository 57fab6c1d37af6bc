import type { Language } from '@inhopp/contract/choices';
import type { ImportChoices, ImportTotals, TimetablePreview } from '@inhopp/contract/timetable';
import type { LocalFile } from '@/services/localFile';
import { request } from '../client';

export interface TimetableUpload {
  file: LocalFile;
  gymId: string;
  choices: ImportChoices;
}

export const timetableApi = {
  sample: (language: Language): Promise<string> =>
    request('GET /admin/timetable/sample', { query: { language } }),
  preview: ({ file, ...body }: TimetableUpload): Promise<TimetablePreview> =>
    request('POST /admin/timetable/preview', { file, body, once: true }),
  save: ({ file, ...body }: TimetableUpload, idempotencyKey: string): Promise<ImportTotals> =>
    request('POST /admin/timetable', { file, body, idempotencyKey }),
};

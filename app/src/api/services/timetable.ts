import type { QueryOf } from '@inhopp/contract/calls';
import type { Language } from '@inhopp/contract/choices';
import type {
  ImportChoices,
  PlannedWeek,
  SavedImport,
  TimetablePreview,
  WeekCopy,
} from '@inhopp/contract/timetable';
import type { Batch, UndoPreview } from '@inhopp/contract/timetableBatches';
import type { LocalFile } from '@/services/localFile';
import { request } from '../client';
import { shareWorkbook } from '../shareWorkbook';

export interface TimetableUpload {
  file: LocalFile;
  gymId: string;
  choices: ImportChoices;
}

export type ExportedPeriod = QueryOf<'GET /admin/timetable.xlsx'>;

export const timetableApi = {
  sample: (language: Language): Promise<string> =>
    request('GET /admin/timetable/sample', { query: { language } }),
  preview: ({ file, ...body }: TimetableUpload): Promise<TimetablePreview> =>
    request('POST /admin/timetable/preview', { file, body, once: true }),
  save: ({ file, ...body }: TimetableUpload, idempotencyKey: string): Promise<SavedImport> =>
    request('POST /admin/timetable', { file, body, idempotencyKey }),
  weeks: (query: { gymId?: string }): Promise<PlannedWeek[]> =>
    request('GET /admin/timetable/weeks', { query }),
  previewCopy: (body: WeekCopy): Promise<TimetablePreview> =>
    request('POST /admin/timetable/copy/preview', { body, once: true }),
  copy: (body: WeekCopy, idempotencyKey: string): Promise<SavedImport> =>
    request('POST /admin/timetable/copy', { body, idempotencyKey }),
  share: (period: ExportedPeriod, fileName: string): Promise<void> =>
    shareWorkbook('GET /admin/timetable.xlsx', period, fileName),
  batches: (): Promise<Batch[]> => request('GET /admin/timetable/batches'),
  previewUndo: (id: string): Promise<UndoPreview> =>
    request('GET /admin/timetable/batches/:id', { params: { id } }),
  undo: (id: string, version: string, idempotencyKey: string): Promise<void> =>
    request('DELETE /admin/timetable/batches/:id', {
      params: { id },
      query: { version },
      idempotencyKey,
    }),
};

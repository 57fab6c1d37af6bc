import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { dateRangeSchema, sessionSchema } from './sessions';
import { reviewedVersion } from './timetableReview';

export const batchSchema = dateRangeSchema.extend({
  id,
  kind: z.enum(['import', 'copy']),
  gymIds: z.array(id),
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  createdBy: id,
  createdAt: instant,
});
/** What one import or copy saved. */
export type Batch = z.infer<typeof batchSchema>;

const undoPreviewSchema = z.object({
  deletes: z.int().describe('Sessions that it added'),
  reverts: z.int().describe('Sessions that it changed'),
  restores: z.int().describe('Sessions that it removed'),
  unstaffed: z
    .int()
    .describe('Those that go back without their coach, who can no longer lead them'),
  started: z.int().describe('Those that stay as they are, since they have started'),
  superseded: z
    .int()
    .describe('Those that stay as they are, since a later change stands in the way'),
  conceptIds: z.array(id).describe('Those that it added. They are deleted unless they are in use'),
  touched: z
    .array(
      z.object({
        session: sessionSchema,
        how: z.enum(['taken', 'asked', 'changed', 'plan']),
        lost: z.boolean().describe('Undoing takes it away'),
      }),
    )
    .describe('The coming sessions that someone has done something with since'),
  version: z.string(),
});
export type UndoPreview = z.infer<typeof undoPreviewSchema>;

export const batchCalls = {
  'GET /admin/timetable/batches': {
    summary: 'The latest imports and copies at my gyms that can be undone, newest first',
    access: 'admin',
    answer: z.array(batchSchema),
  },
  'GET /admin/timetable/batches/:id': {
    summary: 'What undoing an import or a copy would do',
    access: 'admin',
    answer: undoPreviewSchema,
  },
  'DELETE /admin/timetable/batches/:id': {
    summary: 'Undo an import or a copy. Sessions that have started stay',
    access: 'admin',
    query: z.object({ version: reviewedVersion.optional() }),
  },
} as const satisfies CallTable;

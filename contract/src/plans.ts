import { z } from 'zod';
import type { CallTable } from './callSpec';
import { deviceInstant, id, instant, line, list } from './fields';
import { limits } from './limits';
import { blockSchema, planSummarySchema, waitedMs } from './planContent';

const blocksSchema = list(
  blockSchema,
  limits.blocks,
  (blocks) => blocks.min(1, 'A plan needs at least 1 block'),
  `A plan can have at most ${limits.blocks} blocks`,
);

/** What a coach fills in. */
export const planFieldsSchema = z.object({
  title: line(1, limits.planTitle),
  conceptId: id,
  format: line(0, limits.planFormat).default(''),
  shared: z.boolean().default(false),
  blocks: blocksSchema,
});
export type PlanFields = z.infer<typeof planFieldsSchema>;

const planEditSchema = planFieldsSchema.extend({
  updatedAt: deviceInstant.describe('When the edit was made. A time in the future counts as now'),
  baseUpdatedAt: deviceInstant
    .nullish()
    .describe('The updatedAt of the version that was edited, as stored or as it was sent'),
  baseConceptId: id
    .nullish()
    .describe("That version's conceptId. If the edit has the same, the plan keeps its present one"),
});
export type PlanEdit = z.infer<typeof planEditSchema>;

export const planSchema = planFieldsSchema
  .extend({
    id,
    ownerId: id,
    totalMinutes: z.int(),
    copiedFromId: id.nullable(),
    fromConflict: z.boolean().describe('It holds the loser of two edits, and is not saved since'),
    updatedAt: instant.describe('Rises with every change'),
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

const savedPlanSchema = planSchema.extend({
  conflictCopyId: id.nullable().describe('Where two edits conflicted: the copy with the loser'),
});
export type SavedPlan = z.infer<typeof savedPlanSchema>;

const bankEntrySchema = planSchema
  .pick({ id: true, ownerId: true, conceptId: true, totalMinutes: true, updatedAt: true })
  .extend({ ...planSummarySchema.shape, ownerName: z.string() })
  .meta({ id: 'BankEntry' });
export type BankEntry = z.infer<typeof bankEntrySchema>;

const bankSearchSchema = z.object({
  concept: id.or(z.literal('')).optional(),
  q: line(0, limits.planTitle).optional().describe('Words of the title, in any order and case'),
  before: instant.optional().describe("For the next page: the last entry's updatedAt"),
  beforeId: id.optional().describe("For the next page: the last entry's id"),
});
export type BankSearch = z.infer<typeof bankSearchSchema>;

const substituteSchema = z.object({ coachId: id, sessions: z.int() });
export type Substitute = z.infer<typeof substituteSchema>;

export const planCalls = {
  'GET /plans': {
    summary: 'My plans, last changed first',
    access: 'member',
    answer: z.array(planSchema),
  },
  'GET /plans/:id': {
    summary: 'One of my plans, or one that is shared in my chain',
    access: 'member',
    answer: planSchema,
  },
  'PUT /plans/:id': {
    summary:
      'Save a plan; a new id creates one. Of two conflicting edits the newest wins, and the ' +
      'other is kept as a private copy. Safe to repeat',
    access: 'member',
    query: z.object({ waitedMs }),
    body: planEditSchema,
    answer: savedPlanSchema,
  },
  'DELETE /plans/:id': {
    summary: 'Delete my plan for good, and detach it from future sessions. Safe to repeat',
    access: 'member',
    query: z.object({
      baseUpdatedAt: deviceInstant
        .optional()
        .describe('The updatedAt of the version to delete. A plan edited since then is kept'),
      waitedMs,
    }),
  },
  'GET /plans/:id/substitutes': {
    summary: 'The colleagues who lead coming sessions with my plan, and how many each',
    access: 'member',
    answer: z.array(substituteSchema),
  },
  'POST /plans/:id/copy': {
    summary: 'Take a private copy of a shared plan',
    access: 'member',
    answer: planSchema,
  },
  'GET /bank': {
    summary: `The plans shared in my chain, last changed first, ${limits.bankPage} at a time`,
    access: 'member',
    query: bankSearchSchema,
    answer: z.array(bankEntrySchema),
  },
} as const satisfies CallTable;

/** Sent to the plan's owner. */
export type PlanEvent = { type: 'plan_changed'; plan: Plan } | { type: 'plan_deleted'; id: string };

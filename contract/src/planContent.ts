import { z } from 'zod';
import { id, line, text } from './fields';
import { limits } from './limits';

export const blockSchema = z.object({
  title: line(1, limits.blockTitle),
  minutes: z.int().min(1).max(limits.blockMinutes),
  notesHtml: text(0, limits.blockNotes).default(''),
});
export type Block = z.infer<typeof blockSchema>;

/** A duration, so that it is right on a device whose clock is wrong. */
export const waitedMs = z.coerce
  .number<number>()
  .int()
  .min(0)
  .optional()
  .describe('How many milliseconds ago the coach made this change, if it waited on a device');

/** What a list needs to show a plan: its title and the bar of its blocks. */
export const planSummarySchema = z
  .object({ title: z.string(), format: z.string(), blockMinutes: z.array(z.int()) })
  .meta({ id: 'PlanSummary' });

export const attachedPlanSchema = z
  .object({
    id: id.nullable().describe('Null once the plan is deleted and only this snapshot is left'),
    ownerId: id,
    title: z.string(),
    format: z.string(),
    blocks: z.array(blockSchema),
    totalMinutes: z.int(),
    shared: z.boolean(),
  })
  .meta({ id: 'AttachedPlan' });
export type AttachedPlan = z.infer<typeof attachedPlanSchema>;

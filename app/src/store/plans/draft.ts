import { fieldIssues } from '@inhopp/contract/fieldIssues';
import { type Block, blockSchema } from '@inhopp/contract/planContent';
import { type PlanFields, planFieldsSchema } from '@inhopp/contract/plans';
import isEqual from 'fast-deep-equal';
import type { ZodType } from 'zod';
import { t } from '@/i18n';
import { newId } from '@/services/ids';
import { explainIssues } from '../failures';

export interface DraftBlock extends Omit<Block, 'minutes'> {
  /** Follows the block as it moves. It is never sent. */
  id: string;
  /** As typed. */
  minutes: string;
}

/** A plan as it stands in the editor, valid or not. */
export interface Draft extends Omit<PlanFields, 'conceptId' | 'blocks'> {
  conceptId: string | null;
  blocks: DraftBlock[];
}

export type DraftDetails = Omit<Draft, 'blocks'>;
type Errors = Partial<Record<string, string>>;

const defaultMinutes = '10';
const detailsSchema = planFieldsSchema.omit({ blocks: true });

export const blankBlock = (): DraftBlock => ({
  id: newId(),
  title: '',
  minutes: defaultMinutes,
  notesHtml: '',
});

export const blankDraft = (conceptId: string | null): Draft => ({
  title: '',
  conceptId,
  format: '',
  shared: false,
  blocks: [blankBlock()],
});

export const draftOf = ({ title, conceptId, format, shared, blocks }: PlanFields): Draft => ({
  title,
  conceptId,
  format,
  shared,
  blocks: blocks.map((block) => ({ ...block, id: newId(), minutes: String(block.minutes) })),
});

/** A block in another version of its plan: the one with its title, or else a new one in its place. */
export function counterpartOf(block: DraftBlock, own: Draft, other: Draft): DraftBlock | undefined {
  const inPlace = other.blocks[own.blocks.indexOf(block)];
  const namesake = [inPlace, ...other.blocks].find((each) => each?.title === block.title);
  if (namesake) return namesake;
  return own.blocks.some(({ title }) => title === inPlace?.title) ? undefined : inPlace;
}

const isWhole = (typed: string): boolean => /^\d*$/.test(typed.trim());

const blockOf = ({ title, minutes, notesHtml }: DraftBlock): Block => ({
  title,
  minutes: isWhole(minutes) ? Number(minutes) : NaN,
  notesHtml,
});

const valuesOf = (draft: Draft): object => ({ ...draft, blocks: draft.blocks.map(blockOf) });

export const sameDraft = (one: Draft, other: Draft): boolean =>
  isEqual(valuesOf(one), valuesOf(other));

/** Nothing, unless every field is valid. */
export const fieldsOf = (draft: Draft): PlanFields | undefined =>
  planFieldsSchema.safeParse(valuesOf(draft)).data;

/** A passed limit shows while typing. What is merely missing waits until a save has been tried. */
function errorsOf(schema: ZodType, values: object, saveTried: boolean): Errors {
  const { error } = schema.safeParse(values);
  const issues = error ? fieldIssues(error) : [];
  return explainIssues(issues.filter(({ code }) => saveTried || code === 'too_big'));
}

export const detailErrors = (details: DraftDetails, saveTried: boolean): Errors =>
  errorsOf(detailsSchema, details, saveTried);

export const blockErrors = (block: DraftBlock, saveTried: boolean): Errors => ({
  ...errorsOf(blockSchema, blockOf(block), saveTried),
  ...(!isWhole(block.minutes) && { minutes: t('plans.block.wholeMinutes') }),
});

/** The position of the first invalid block, or -1 if the details above the blocks come first. */
export function firstInvalidBlock(draft: Draft): number {
  if (!detailsSchema.safeParse(draft).success) return -1;
  return draft.blocks.findIndex((block) => !blockSchema.safeParse(blockOf(block)).success);
}

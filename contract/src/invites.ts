import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { id, jsonField, list } from './fields';
import { limits } from './limits';
import { staffListProblems, type StaffListProblemCode } from './staffListProblems';

const matchSchema = z.object({
  kind: z.enum(['gym', 'concept']),
  name: z.string().max(limits.email).describe('As the list has it'),
  id: id.nullable().describe('What it stands for. Null leaves it out'),
});
export type NameMatch = z.infer<typeof matchSchema>;

const choicesSchema = z
  .object({
    names: list(matchSchema, limits.staffListNames),
    lastNameFirst: z.boolean().describe('For two name columns without headings'),
    language: z.enum(languages).describe("Of the new accounts. Without it, the caller's own"),
    leaveOut: z.int().min(0).describe('How many rows with the status `problem` may be left out'),
  })
  .partial();
export type StaffListChoices = z.infer<typeof choicesSchema>;

const uploadSchema = z.object({
  gymId: id.describe('The gym of rows that name none'),
  choices: jsonField(choicesSchema).optional().describe('As JSON'),
});

const place = { sheet: z.string().describe('Empty unless there are several'), line: z.int() };

const rowSchema = z.object({
  ...place,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  gymIds: z.array(id),
  conceptIds: z.array(id),
  status: z
    .enum(['new', 'joins', 'there', 'deactivated', 'duplicate', 'problem'])
    .describe('Saving creates the `new`, and gives gyms and concepts to a colleague who `joins`'),
  hasNamesake: z.boolean().describe('Someone with another email has the same name'),
  problems: z.array(
    z.object({
      code: z.enum(Object.keys(staffListProblems) as StaffListProblemCode[]),
      value: z.string(),
      message: z.string(),
    }),
  ),
});
export type StaffRow = z.infer<typeof rowSchema>;

const previewSchema = z.object({
  rows: z.array(rowSchema),
  unmatched: z.array(matchSchema.extend({ rows: z.int() })),
  notes: z.array(z.object({ ...place, text: z.string() })).describe('Lines that hold no person'),
  unusedColumns: z.array(z.string()).describe('By their heading or first cell'),
  guessedNameOrder: z.boolean().describe('`lastNameFirst` applies to this list'),
});
export type StaffListPreview = z.infer<typeof previewSchema>;

const waitingSchema = z.object({
  coachIds: z.array(id).describe('Those who now wait for a password'),
  byMail: z.boolean().describe('It is mailed in the background. Otherwise, ask for their slips'),
});
export type WaitingInvites = z.infer<typeof waitingSchema>;

const savedSchema = waitingSchema.extend({ joined: z.int(), leftOut: z.int() });
export type SavedStaffList = z.infer<typeof savedSchema>;

const slipSchema = z.object({
  id,
  name: z.string(),
  email: z.string(),
  language: z.enum(languages),
  temporaryPassword: z.string(),
});
export type Slip = z.infer<typeof slipSchema>;

export const inviteCalls = {
  'POST /admin/team/preview': {
    summary: 'Read a staff list: a CSV or xlsx file, or addresses from a mail. Writes nothing',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: uploadSchema,
    answer: previewSchema,
  },
  'POST /admin/team': {
    summary: 'Invite everyone in a staff list, or nobody',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: uploadSchema,
    answer: savedSchema,
  },
  'POST /admin/team/remind': {
    summary: 'Resend every unused invite that the caller may resend',
    access: 'admin',
    answer: waitingSchema,
  },
  'POST /admin/team/slips': {
    summary: 'The passwords of waiting invites that no mail carries. Each is given once',
    access: 'admin',
    body: z.object({ coachIds: list(id, limits.slipsPerCall) }),
    answer: z.object({
      slips: z.array(slipSchema),
      refused: z.array(z.object({ id, code: z.enum(['not_found', 'already_done']) })),
    }),
  },
} as const satisfies CallTable;

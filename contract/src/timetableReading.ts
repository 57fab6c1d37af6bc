import { z } from 'zod';
import { list, localDate } from './fields';
import { limits } from './limits';

export const columnRoles = [
  'date',
  'weekday',
  'start',
  'end',
  'duration',
  'concept',
  'room',
  'coach',
  'gym',
  'week',
  'endDate',
] as const;
export type ColumnRole = (typeof columnRoles)[number];

export const dateOrders = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

const clocks = ['asWritten', 'afternoon', 'inOrder'] as const;
const repeats = ['weekly', 'once'] as const;

const position = z.int().min(0);
const role = z.enum(columnRoles).nullable().describe('Null for a column that is not used');
const doubtful = z.boolean().describe('Not used, though it looks like dates, times or classes');

export const place = { sheet: position, line: z.int() };

/** What the admin can say about how a file is read. */
export const readingChoices = {
  sheets: list(position, limits.timetableSheets).describe(
    'By default, every visible sheet that holds a timetable',
  ),
  columns: list(
    z.object({ sheet: position, index: position, role }),
    limits.timetableSheets * limits.timetableColumns,
  ),
  roomsAcross: z.boolean().describe('Whether the headings of a sheet that `mayBeRooms` are rooms'),
  dateOrder: z.enum(dateOrders),
  year: z.int().min(2000).max(2099).describe('Of the first date or week that is written with none'),
  clock: z
    .enum(clocks)
    .describe('For 5:30 with no AM or PM. `inOrder` has each day run from morning to evening'),
  minutes: z.int().min(5).max(720).describe('The length of rows that have no end'),
  repeat: z
    .enum(repeats)
    .describe('Whether a date among weekly rows is the first of a series or a single session'),
  confirmTimes: z.boolean().describe('Accepts sessions at night, and those of many hours'),
  skipDoubtful: z.boolean().describe('Saves although something `doubtful` is not used'),
};

const sheetSchema = z.object({
  name: z.string(),
  chosen: z.boolean(),
  doubtful,
  across: z
    .enum(['days', 'rooms', 'hours', 'lists', 'classes'])
    .nullable()
    .describe('What stands side by side. The columns are then those of the rows made from it'),
  mayBeRooms: z.boolean().describe('It can be read as a list, or as rooms side by side'),
  columns: z.array(
    z.object({
      index: position,
      header: z.string(),
      examples: z.array(z.string()),
      role,
      doubtful,
    }),
  ),
});
export type TimetableSheet = z.infer<typeof sheetSchema>;

const answer = z.union([z.enum([...dateOrders, ...clocks, ...repeats]), z.int()]);

const guessSchema = z.object({
  about: z
    .enum(['dateOrder', 'year', 'repeat', 'clock', 'minutes'])
    .describe('The choice that answers it'),
  example: z.string().describe('As the file has it'),
  options: z.array(
    z.object({ value: answer, reads: z.string().describe('The date or time of the example') }),
  ),
  value: answer.nullable().describe('Null until the admin answers, where the file does not tell'),
});
export type Guess = z.infer<typeof guessSchema>;

export const readingSchema = z.object({
  sheets: z.array(sheetSchema),
  notes: z
    .array(z.object({ ...place, text: z.string(), doubtful }))
    .describe('Lines and cells that are not sessions, such as a title or a footer'),
  guesses: z.array(guessSchema).describe('Each holds for the whole file'),
  carried: z
    .array(z.object({ ...place, what: z.enum(['day', 'week']), text: z.string() }))
    .describe('Empty cells that were filled from the row above'),
  dateQuestion: z
    .object({
      example: z.string(),
      readings: z.array(z.object({ order: z.enum(dateOrders), date: localDate })),
    })
    .nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

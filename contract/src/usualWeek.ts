import { z } from 'zod';
import type { CallTable } from './callSpec';
import { dayParts } from './choices';
import { list } from './fields';

const busyPartSchema = z.object({
  weekday: z.int().min(1).max(7).describe('Monday is 1'),
  part: z.enum(dayParts).describe('They begin at 00, 08, 11, 13 and 16 at the gym'),
});
export type BusyPart = z.infer<typeof busyPartSchema>;

export const usualWeekSchema = z.object({ busy: z.array(busyPartSchema) });
export type UsualWeek = z.infer<typeof usualWeekSchema>;

export const usualWeekCalls = {
  'GET /me/usual-week': {
    summary: 'The parts of the week in which I am usually busy',
    access: 'member',
    answer: usualWeekSchema,
  },
  'PUT /me/usual-week': {
    summary: 'Say when I am usually busy. I am then asked about those times only by name',
    access: 'member',
    body: z.object({ busy: list(busyPartSchema, 7 * dayParts.length) }),
    answer: usualWeekSchema,
  },
} as const satisfies CallTable;

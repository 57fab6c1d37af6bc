import type { z } from 'zod';
import { accountCalls } from './account';
import { authCalls } from './auth';
import { calendarCalls } from './calendar';
import type { CallTable } from './callSpec';
import { chatCalls } from './chat';
import { coachPageCalls } from './coachPage';
import { directoryCalls } from './directory';
import { eventCalls } from './events';
import { hoursCalls } from './hours';
import { inviteCalls } from './invites';
import { notificationCalls } from './notifications';
import { planningCalls } from './planning';
import { planCalls } from './plans';
import { sessionCalls } from './sessions';
import { staffCalls } from './staff';
import { statusCalls } from './status';
import { swapCalls } from './swaps';
import { timetableCalls } from './timetable';
import { batchCalls } from './timetableBatches';
import { usualWeekCalls } from './usualWeek';

export const calls = {
  'GET /health': { summary: 'Answers once the database does', access: 'public' },
  ...accountCalls,
  ...authCalls,
  ...batchCalls,
  ...calendarCalls,
  ...chatCalls,
  ...coachPageCalls,
  ...directoryCalls,
  ...eventCalls,
  ...hoursCalls,
  ...inviteCalls,
  ...notificationCalls,
  ...planCalls,
  ...planningCalls,
  ...sessionCalls,
  ...staffCalls,
  ...statusCalls,
  ...swapCalls,
  ...timetableCalls,
  ...usualWeekCalls,
} as const satisfies CallTable;

export type Calls = typeof calls;
export type CallKey = keyof Calls;

type Part<K extends CallKey, P extends string> =
  Calls[K] extends Record<P, infer S> ? S : z.ZodUndefined;

/** What a client sends. */
export type QueryOf<K extends CallKey> = z.input<Part<K, 'query'>>;
export type BodyOf<K extends CallKey> = z.input<Part<K, 'body'>>;

/** The same, once checked and given its defaults. */
export type ParsedQueryOf<K extends CallKey> = z.output<Part<K, 'query'>>;
export type ParsedBodyOf<K extends CallKey> = z.output<Part<K, 'body'>>;

export type AnswerOf<K extends CallKey> = z.output<
  Calls[K] extends { answer: infer S } ? S : z.ZodVoid
>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
export type ParamsOf<K extends CallKey> = Record<ParamNames<K>, string>;

import { z } from 'zod';
import { chatFrameSchemas, type ChatEvent } from './chat';
import type { DirectoryEvent } from './directory';
import type { GymEventChange } from './events';
import type { NotificationEvent } from './notifications';
import type { PlanEvent } from './plans';
import type { ProblemBody } from './problems';
import type { SessionEvent } from './sessions';
import type { SwapEvent } from './swaps';

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  ...chatFrameSchemas,
]);
export type ClientFrame = z.input<typeof clientFrameSchema>;
export type ParsedFrame = z.output<typeof clientFrameSchema>;

export type ServerEvent =
  /** From here on no event is missed, so this is the moment to catch up. */
  | { type: 'ready' }
  | { type: 'pong' }
  /** A refused frame, with that frame's `id` if it had one. */
  | ({ type: 'error'; id?: string } & ProblemBody)
  | ChatEvent
  | DirectoryEvent
  | GymEventChange
  | NotificationEvent
  | PlanEvent
  | SessionEvent
  | SwapEvent;

import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import type { Transaction } from '../../platform/database/database';
import type { Sql } from '../../platform/database/sql';
import type { Difference, Differences } from './differences';
import type { Outbox } from './outbox';

/** The part of a ScheduleChange that its own last steps need. They cannot import what imports them. */
export interface Change {
  tx: Transaction;
  actor: { id: string | null; chainId: string };
  now: string;
  outbox: Outbox;
  differences: Differences;
  gapsToReview: Sql[];
  answeredIds: Set<string>;
  swapIds: Set<string>;
  adminsOf(gymId: string): Promise<string[]>;
  record(session: { id: string }, action: HistoryEntry['action']): void;
  edited(difference: Difference): void;
  announce(sessions: Session[]): Session[];
}

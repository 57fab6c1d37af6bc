import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { showSwapCards } from '../chat/swapCards';
import { lockChain } from '../directory/chainLock';
import { notify } from '../notifications/notify';
import { insertHistory, type HistoryDetails, type NewHistory } from './history';
import { activeAdmins, type GymMember } from './members';
import { Outbox } from './outbox';
import { swapCards } from './storedSwaps';

/** Who changes the schedule. The id is null when a timer does. */
export interface Actor {
  id: string | null;
  chainId: string;
}

const maxSessionsPerEvent = 100;

/** Changes the ETag of every list of the chain's sessions. */
const renewScheduleVersion = (tx: Transaction, chainId: string): Promise<number> =>
  tx.run(sql`update chains set schedule_version = gen_random_uuid() where id = ${chainId}`);

/** One action on a chain's schedule. It gathers the history, cards and news, and writes each once. */
export class ScheduleChange {
  readonly outbox: Outbox;
  /** The swaps whose cards must be drawn again. */
  readonly swapIds = new Set<string>();
  private readonly history: NewHistory[] = [];
  private readonly sessions = new Map<string, Session>();
  private admins?: GymMember[];

  constructor(
    readonly tx: Transaction,
    readonly actor: Actor,
    /** The database's clock when the lock was taken. */
    readonly now: string,
  ) {
    this.outbox = new Outbox(actor.id);
  }

  record({ id }: { id: string }, action: HistoryEntry['action'], details?: HistoryDetails): void {
    this.history.push({ sessionId: id, action, ...details });
  }

  announce(sessions: Session[]): Session[] {
    for (const session of sessions) this.sessions.set(session.id, session);
    return sessions;
  }

  changedSessions(): Session[] {
    return [...this.sessions.values()];
  }

  async adminsOf(gymId: string): Promise<string[]> {
    this.admins ??= await activeAdmins(this.tx, this.actor.chainId);
    return this.admins.filter(({ gymIds }) => gymIds.includes(gymId)).map(({ id }) => id);
  }

  async finish(): Promise<void> {
    const { tx, actor } = this;
    if (this.history.length > 0) await insertHistory(tx, actor.id, this.history);
    if (this.sessions.size > 0) await renewScheduleVersion(tx, actor.chainId);
    if (this.swapIds.size > 0)
      await showSwapCards(tx, actor.chainId, await swapCards(tx, [...this.swapIds]));
    // The cards go out first, since coaches race to take them.
    this.publishSessions();
    await notify(tx, this.outbox.notices());
  }

  private publishSessions(): void {
    const changed = this.changedSessions();
    for (const gymId of new Set(changed.map((session) => session.gymId))) {
      const sessions = changed.filter((session) => session.gymId === gymId);
      this.tx.publish(
        { chainId: this.actor.chainId, gymId },
        sessions.length > maxSessionsPerEvent
          ? { type: 'schedule_stale', gymId }
          : { type: 'sessions_changed', sessions },
      );
    }
  }
}

/** Every write to the schedule goes through here, and so holds the chain's lock. */
export async function changeSchedule<T>(
  tx: Transaction,
  actor: Actor,
  work: (change: ScheduleChange) => Promise<T>,
): Promise<T> {
  const change = new ScheduleChange(tx, actor, await lockChain(tx, actor.chainId));
  const result = await work(change);
  await change.finish();
  return result;
}

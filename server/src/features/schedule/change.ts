import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import { groupBy } from 'es-toolkit';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { prepared, type Sql } from '../../platform/database/sql';
import { showSwapCards } from '../chat/swapCards';
import { lockChain } from '../directory/chainLock';
import { notify } from '../notifications/notify';
import { removeAsksAbout } from '../notifications/storeNotices';
import type { Difference, Differences } from './differences';
import { affectedGaps, reviewGaps } from './gaps';
import { insertHistory, type HistoryDetails, type NewHistory } from './history';
import { activeAdmins, type GymMember } from './members';
import { tellCoaches } from './news';
import { Outbox } from './outbox';
import { idsOf, type StoredSession } from './storedSessions';
import { swapCards } from './storedSwaps';
import { reviewOffers } from './tradeEndings';
import { updateAsked } from './updateSessions';

/** Who changes the schedule. The id is null when a timer does. */
export interface Actor {
  id: string | null;
  chainId: string;
}

const maxSessionsPerEvent = 100;

/** Changes the ETag of every list of the chain's sessions. */
const renewScheduleVersion = (tx: Transaction, chainId: string): void =>
  tx.defer(prepared`update chains set schedule_version = gen_random_uuid() where id = ${chainId}`);

/**
 * One action on a chain's schedule. The action only saves sessions: who is told, who is asked and
 * what the cards say is derived at the end, from how the sessions differ.
 */
export class ScheduleChange {
  readonly outbox: Outbox;
  /** The swaps whose cards must be drawn again. */
  readonly swapIds = new Set<string>();
  readonly newSwapIds = new Set<string>();
  readonly differences: Differences = { added: [], edited: new Map(), removed: [] };
  /** Conditions on `sessions s`, for gaps that others may now be able or unable to take. */
  readonly gapsToReview: Sql[] = [];
  /** The gaps that the actor has just said no to, or taken back their no to. */
  readonly answeredIds = new Set<string>();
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

  /** Of several edits to a session, only where it began and where it ended count. */
  edited({ before, after, cause }: Difference): void {
    const earlier = this.differences.edited.get(after.id);
    this.differences.edited.set(after.id, {
      before: earlier?.before ?? before,
      after,
      cause: cause ?? earlier?.cause,
    });
  }

  removed(sessions: StoredSession[]): void {
    for (const session of sessions) {
      this.differences.removed.push(this.differences.edited.get(session.id)?.before ?? session);
      this.differences.edited.delete(session.id);
      this.sessions.delete(session.id);
    }
  }

  /** A session that is saved again keeps its object, so the call's answer shows the last save. */
  announce(sessions: Session[]): Session[] {
    return sessions.map((saved) => {
      const session = Object.assign(this.sessions.get(saved.id) ?? saved, saved);
      this.sessions.set(session.id, session);
      return session;
    });
  }

  async adminsOf(gymId: string): Promise<string[]> {
    this.admins ??= await activeAdmins(this.tx, this.actor.chainId);
    return this.admins.filter(({ gymIds }) => gymIds.includes(gymId)).map(({ id }) => id);
  }

  async finish(): Promise<void> {
    const { tx, actor, differences } = this;
    const [, affected] = await atOnce(reviewOffers(this), affectedGaps(this));
    tellCoaches(this.outbox, differences);
    const gaps = await reviewGaps(this, affected);
    const [reviewed, cards] = await atOnce(updateAsked(tx, gaps), swapCards(tx, [...this.swapIds]));
    this.announce(reviewed);
    await showSwapCards(tx, actor.chainId, cards, this.newSwapIds);
    // The cards go out first, since coaches race to take them.
    this.publishDepartures();
    this.publishSessions();
    if (differences.removed.length > 0) await removeAsksAbout(tx, idsOf(differences.removed));
    if (this.sessions.size + differences.removed.length > 0)
      renewScheduleVersion(tx, actor.chainId);
    await atOnce(
      notify(tx, this.outbox.notices(), actor.id),
      insertHistory(tx, actor.id, this.history),
    );
  }

  /** Tells a gym's members of the sessions that are deleted, or moved to a gym that is not theirs. */
  private publishDepartures(): void {
    const { edited, removed } = this.differences;
    const departed = [
      ...removed.map(({ id, gymId }) => ({ id, gymId, outsideGymId: undefined })),
      ...[...edited.values()]
        .filter(({ before, after }) => before.gymId !== after.gymId)
        .map(({ before: { id, gymId }, after }) => ({ id, gymId, outsideGymId: after.gymId })),
    ];
    const groups = groupBy(departed, ({ gymId, outsideGymId }) => `${gymId} ${outsideGymId}`);
    for (const group of Object.values(groups)) {
      const { gymId, outsideGymId } = group[0] ?? {};
      this.tx.publish(
        { chainId: this.actor.chainId, gymId, outsideGymId },
        { type: 'sessions_left', ids: idsOf(group) },
      );
    }
  }

  private publishSessions(): void {
    const changed = [...this.sessions.values()];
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

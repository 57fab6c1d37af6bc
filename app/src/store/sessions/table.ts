import { daysBetween } from '@inhopp/contract/days';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import isEqual from 'fast-deep-equal';
import { capacity } from '@/config/capacity';
import { cache } from '@/services/userStorage';
import { daysOf, isWithin } from '@/utils/days';
import { byStart } from '@/utils/sessionRules';
import { createUserStore } from '../lifecycle';
import { currentUser } from '../signIn';

/** A gym's sessions on some days or, without a gym, my own. */
export type Selection = DateRange & { gymId?: string };

type SessionsById = ReadonlyMap<string, Session>;

interface Table {
  byId: SessionsById;
  /** By day, whose sessions have been fetched. It tells an empty day from an unknown one. */
  fetched: Readonly<Record<string, string[]>>;
}

/** A day is stored, and evicted, as a whole. */
interface StoredDay {
  sessions: Session[];
  fetched: string[];
}

export const dayPrefix = 'sessionsOn:';
const whose = ({ gymId }: Selection): string => gymId ?? 'mine';

export const useSessionTable = createUserStore((): Table => {
  const byId = new Map<string, Session>();
  const fetched: Record<string, string[]> = {};
  for (const key of cache.keys(dayPrefix)) {
    const day = cache.read<StoredDay>(key);
    day?.sessions.forEach((session) => byId.set(session.id, session));
    fetched[key.slice(dayPrefix.length)] = day?.fetched ?? [];
  }
  return { byId, fetched };
});

export const heldSessions = (): SessionsById => useSessionTable.getState().byId;

/** Counting the fetched days is several times as fast as listing those of the selection. */
export const isFetched = ({ fetched }: Table, selection: Selection): boolean =>
  Object.keys(fetched).filter(
    (day) => isWithin(day, selection) && fetched[day]?.includes(whose(selection)),
  ).length > daysBetween(selection.from, selection.to);

export function sessionsIn(byId: SessionsById, { gymId, ...days }: Selection): Session[] {
  const myId = currentUser()?.id;
  return [...byId.values()]
    .filter(
      (session) =>
        isWithin(session.date, days) &&
        (gymId ? session.gymId === gymId : session.coachId === myId),
    )
    .sort(byStart);
}

function commit(
  put: Session[],
  removedIds: string[],
  fetchedNow: Table['fetched'] = {},
  lastStoredDay?: string,
): void {
  const before = useSessionTable.getState();
  const changed = put.filter((session) => !isEqual(session, before.byId.get(session.id)));
  const replaced = [...changed.map(({ id }) => id), ...removedIds].flatMap(
    (id) => before.byId.get(id) ?? [],
  );
  const days = new Set(
    [...changed, ...replaced].map(({ date }) => date).concat(Object.keys(fetchedNow)),
  );
  if (!days.size) return;

  const byId = new Map(before.byId);
  removedIds.forEach((id) => byId.delete(id));
  changed.forEach((session) => byId.set(session.id, session));
  const fetched = { ...before.fetched, ...fetchedNow };
  useSessionTable.setState({ byId, fetched });

  const toStore = new Map<string, StoredDay>(
    [...days].map((day) => [day, { sessions: [], fetched: fetched[day] ?? [] }]),
  );
  byId.forEach((session) => toStore.get(session.date)?.sessions.push(session));
  for (const [day, stored] of toStore) {
    if (lastStoredDay && day > lastStoredDay && !stored.fetched.length)
      cache.remove(dayPrefix + day);
    else cache.write(dayPrefix + day, stored);
  }
}

const isNewest = ({ id, revision }: Session): boolean =>
  revision >= (heldSessions().get(id)?.revision ?? revision);

export const mergeSessions = (sessions: Session[]): void => commit(sessions.filter(isNewest), []);

export const removeSessions = (ids: string[]): void => commit([], ids);

/**
 * The sessions to take from a read's answer, given what was held when it was asked for. The answer
 * is the truth about every session that has not changed here since, even at a lower revision, as
 * after a restored backup.
 */
function stillCurrent(answer: Session[], asked: SessionsById): Session[] {
  const held = heldSessions();
  return answer.filter(
    ({ id, revision }) =>
      held.get(id) === asked.get(id) || revision > ((held.get(id) ?? asked.get(id))?.revision ?? 0),
  );
}

/** For a list in order of start. It can span years, so only its first days are stored. */
export const mergeList = (answer: Session[], asked: SessionsById): void =>
  commit(
    stillCurrent(answer, asked).filter(isNewest),
    [],
    {},
    answer[capacity.storedOpenings]?.date,
  );

/** With a selection, the sessions that the answer lacks are removed. */
export function mergeAnswer(answer: Session[], asked: SessionsById, selection?: Selection): void {
  const { byId, fetched } = useSessionTable.getState();
  const current = stillCurrent(answer, asked);
  if (!selection) return commit(current, []);

  const answered = new Set(answer.map(({ id }) => id));
  const missing = sessionsIn(byId, selection)
    .map(({ id }) => id)
    .filter((id) => !answered.has(id) && byId.get(id) === asked.get(id));
  const owners = (day: string): string[] => [...new Set(fetched[day]).add(whose(selection))];
  commit(current, missing, Object.fromEntries(daysOf(selection).map((day) => [day, owners(day)])));
}

export function keepOnlyGyms(gymIds: string[]): void {
  const { byId, fetched } = useSessionTable.getState();
  const allowed = new Set([...gymIds, 'mine']);
  commit(
    [],
    [...byId.values()].filter(({ gymId }) => !allowed.has(gymId)).map(({ id }) => id),
    Object.fromEntries(
      Object.entries(fetched).map(([day, owners]) => [
        day,
        owners.filter((owner) => allowed.has(owner)),
      ]),
    ),
  );
}

import { noticeKinds, type NoticeKind } from '@inhopp/contract/notifications';
import { isWanted } from '@inhopp/contract/pushSwitches';
import { sortBy, uniqBy } from 'es-toolkit';
import type { PendingItem, PendingNotice } from './pending';

/** One line of a mail. News of the account has no item. */
export interface Fact {
  source: PendingNotice;
  kind: NoticeKind;
  item?: PendingItem;
}

type Check = (item: PendingItem, userId: string) => boolean;

const isCancelled: Check = ({ session }) => !session || session.status === 'cancelled';
const isMine: Check = (item, userId) =>
  item.session?.coachId === userId && !isCancelled(item, userId);
const isNotMine: Check = (item, userId) => !isMine(item, userId);
const isOpen: Check = ({ session }) =>
  (session?.status === 'unstaffed' || session?.status === 'swap_requested') &&
  Date.parse(session.start) > Date.now();
const isAskedOfMe: Check = (item, userId) => isOpen(item, userId) && item.isAsked;
const isOffer: Check = ({ session }) => !!session?.swap?.inReturnId;
const isUncovered: Check = (item, userId) => isOpen(item, userId) && !isOffer(item, userId);

/** News of a kind that is left out stays true. */
const checks: Partial<Record<NoticeKind, Check>> = {
  assigned: isMine,
  take_undone: isMine,
  restored: isMine,
  moved: isMine,
  moved_without_plan: isMine,
  swap_withdrawn: (item, userId) => isMine(item, userId) && !item.session?.swap,
  plan_removed: (item, userId) => isMine(item, userId) && !item.session?.planSummary,
  unassigned: isNotMine,
  excused: isNotMine,
  swap_taken: isNotMine,
  traded_away: isNotMine,
  given_back: isNotMine,
  trade_offered: (item, userId) => isAskedOfMe(item, userId) && isOffer(item, userId),
  trade_ended: (item, userId) => !item.hasLaterTrade && !isAskedOfMe(item, userId),
  all_declined: (item, userId) => isMine(item, userId) && item.session?.swap?.asked === 0,
  swap_opened: (item, userId) =>
    isMine(item, userId) && isOpen(item, userId) && !item.session?.swap?.toUserIds,
  restored_without_you: (item, userId) => isNotMine(item, userId) && !isCancelled(item, userId),
  cancelled: isCancelled,
  swap_expired: ({ session }) => session?.status === 'unstaffed',
  coach_left: isUncovered,
  uncovered: isUncovered,
  tagged: (item, userId) =>
    isAskedOfMe(item, userId) && !!item.session?.swap && !isOffer(item, userId),
  swap_reminder: (item, userId) => isAskedOfMe(item, userId) && !!item.session?.swap,
  coach_needed: (item, userId) => isAskedOfMe(item, userId) && !item.session?.swap,
  request_moved: (item, userId) => isOpen(item, userId) && !item.isAsked,
};

/** What the notice says, less what the reader's switches turn off. */
export function wantedFacts(source: PendingNotice): Fact[] {
  const { notice, items, switches } = source;
  const facts: Fact[] = notice.session
    ? items.map((item) => ({ source, kind: item.kind, item }))
    : [{ source, kind: notice.kind }];
  // Beside news of sessions, that of time away is the last part.
  if (notice.away) facts.push(...notice.parts.slice(-1).map(({ kind }) => ({ source, kind })));
  return facts.filter(({ kind }) => isWanted({ kind, parts: [] }, switches));
}

/** The time that the reader knows a session by is the one before the first move they missed. */
function firstMoves(notices: PendingNotice[]): Map<string, PendingItem['was']> {
  const moves = notices
    .flatMap(({ items }) => items)
    .filter(({ kind }) => kind === 'moved' || kind === 'moved_without_plan');
  return new Map(moves.toReversed().map(({ id, was }) => [id, was]));
}

/** No other news of the session says what these do. */
const saidAsWell: NoticeKind[] = ['swap_withdrawn', 'plan_removed'];

/** Takes the notices oldest first. Gives the most urgent first, and each matter once. */
export function stillTrue(notices: PendingNotice[], userId: string): Fact[] {
  const knownAs = firstMoves(notices);
  const facts = notices
    .filter(({ isGivenBack }) => !isGivenBack)
    .toReversed()
    .flatMap(wantedFacts)
    .filter(({ kind, item }) => !item || (checks[kind]?.(item, userId) ?? true))
    .map(({ source, kind, item }): Fact => ({
      source,
      // The stand-in has gone again, but the reader is still free.
      kind: kind === 'swap_taken' && !item?.coach ? 'excused' : kind,
      item: item && { ...item, was: knownAs.get(item.id) ?? item.was },
    }));
  return uniqBy(
    sortBy(facts, [({ kind }) => noticeKinds.indexOf(kind)]),
    ({ kind, item, source }) =>
      (item ?? source.notice).id + (saidAsWell.includes(kind) ? kind : ''),
  );
}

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
  restored_without_you: (item, userId) => isNotMine(item, userId) && !isCancelled(item, userId),
  cancelled: isCancelled,
  swap_expired: ({ session }) => session?.status === 'unstaffed',
  coach_left: isOpen,
  uncovered: isOpen,
  tagged: (item, userId) => isAskedOfMe(item, userId) && !!item.session?.swap,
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
  return facts.filter(({ kind }) => isWanted({ kind, parts: [] }, switches));
}

/** Most urgent first, and each session once. */
export function stillTrue(notices: PendingNotice[], userId: string): Fact[] {
  const facts = notices
    .toReversed()
    .flatMap(wantedFacts)
    .filter(({ kind, item }) => !item || (checks[kind]?.(item, userId) ?? true));
  return uniqBy(
    sortBy(facts, [({ kind }) => noticeKinds.indexOf(kind)]),
    ({ item, source }) => (item ?? source.notice).id,
  );
}

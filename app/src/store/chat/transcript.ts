import type { Message } from '@inhopp/contract/chat';

/** A stretch of a channel's conversation, which is usually its latest. */
export interface Transcript {
  /** By position, with none missing. */
  messages: Message[];
  /** Every change up to this number is applied, so catching up starts here. */
  seq: number;
  /** It stops short of the end, having been opened far back. */
  hasLater?: boolean;
}

export const highestSeq = (messages: Message[], floor = 0): number =>
  messages.reduce((highest, { seq }) => Math.max(highest, seq), floor);

/** Applies newer versions, and skips messages that would leave a gap in the transcript. */
function merged(held: Message[], changes: Message[]): Message[] {
  const messages = [...held];
  const firstPosition = held[0]?.position ?? 1;
  for (const change of [...changes].sort((a, b) => a.position - b.position)) {
    const index = change.position - firstPosition;
    const fits = index >= 0 && index <= messages.length;
    if (fits && change.seq > (messages[index]?.seq ?? 0)) messages[index] = change;
  }
  return messages;
}

/** `changes` are all that there have been since the transcript's change number. */
export const caughtUp = (held: Transcript, changes: Message[]): Transcript => ({
  ...held,
  messages: merged(held.messages, changes),
  seq: highestSeq(changes, held.seq),
});

/** Applies one change. `seq` advances only if no earlier change was missed. */
export const withChange = (held: Transcript, change: Message): Transcript => ({
  ...held,
  messages: merged(held.messages, [change]),
  seq: change.seq === held.seq + 1 ? change.seq : held.seq,
});

/**
 * Puts a page of earlier messages first. It was asked for at `askedAtSeq`, and may lack the changes
 * that have passed since, so the change number goes back to there.
 */
export function withEarlier(held: Transcript, page: Message[], askedAtSeq: number): Transcript {
  const adjoins = page.at(-1)?.position === (held.messages[0]?.position ?? 0) - 1;
  if (!adjoins) return held;
  return { ...held, messages: [...page, ...held.messages], seq: Math.min(held.seq, askedAtSeq) };
}

export const lastPositionOf = ({ messages }: Pick<Transcript, 'messages'>): number =>
  messages.at(-1)?.position ?? 0;

/** Appends a later stretch, which may overlap what is held. */
export function withLater(held: Transcript, later: Transcript): Transcript {
  const last = lastPositionOf(held);
  const adjoins = (later.messages[0]?.position ?? 1) <= last + 1 && lastPositionOf(later) >= last;
  if (!held.hasLater || !adjoins) return held;
  return {
    ...later,
    messages: merged(held.messages, later.messages),
    seq: Math.min(held.seq, later.seq),
  };
}

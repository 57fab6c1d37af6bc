import type { Message, MessageRange } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import { chatApi } from '@/api/services/chat';
import { defineResource } from '../loader';
import { channelList } from './channels';
import { dropOutgoing, useOutbox } from './outbox';
import {
  caughtUp,
  highestSeq,
  lastPositionOf,
  withChange,
  withEarlier,
  withLater,
  type Transcript,
} from './transcript';

async function fetchMessages(channelId: string, range: MessageRange): Promise<Message[]> {
  const messages = await chatApi.messages(channelId, range);
  // A message may have arrived though its acknowledgement never did.
  for (const { id } of messages) dropOutgoing(id);
  return messages;
}

/** The page that ends at a position, or at the channel's end. It has every change up to `seq`. */
async function fetchUpTo(channelId: string, position: number, seq: number): Promise<Transcript> {
  const messages = await fetchMessages(channelId, { before: position + 1 });
  return { messages, seq, hasLater: lastPositionOf({ messages }) === position };
}

export const transcripts = defineResource<Transcript, string>({
  name: 'transcript',
  async load(channelId, held) {
    if (held) {
      const changes = await fetchMessages(channelId, { after: held.seq });
      // After a long absence, starting afresh is quicker than going through it all.
      if (changes.length < limits.changePage) return caughtUp(held, changes);
      if (held.hasLater) return fetchUpTo(channelId, lastPositionOf(held), highestSeq(changes));
    }
    const messages = await fetchMessages(channelId, {});
    return { messages, seq: highestSeq(messages) };
  },
  storedPart: (held) => ({ ...held, messages: held.messages.slice(-limits.messagePage) }),
});

export const catchUp = (channelId: string): void =>
  transcripts.invalidate((id) => id === channelId);

function catchUpIfBehind(channelId: string, seq: number): void {
  const held = transcripts.peek(channelId);
  if (held && held.seq < seq) catchUp(channelId);
}

export function putMessage(message: Message): void {
  transcripts.patch((held) => withChange(held, message), message.channelId);
  catchUpIfBehind(message.channelId, message.seq);
}

/** A fetched page may lack the changes that were made meanwhile, so those are fetched again. */
function addPage(channelId: string, change: (held: Transcript) => Transcript): void {
  const seqNow = transcripts.peek(channelId)?.seq ?? 0;
  transcripts.patch(change, channelId);
  catchUpIfBehind(channelId, seqNow);
}

export async function loadEarlier(channelId: string): Promise<void> {
  const asked = transcripts.peek(channelId);
  if (!asked) return;
  const page = await fetchMessages(channelId, { before: asked.messages[0]?.position });
  addPage(channelId, (held) => withEarlier(held, page, asked.seq));
}

export async function loadLater(channelId: string): Promise<void> {
  const asked = transcripts.peek(channelId);
  if (!asked) return;
  const later = await fetchUpTo(channelId, lastPositionOf(asked) + limits.messagePage, asked.seq);
  addPage(channelId, (held) => withLater(held, later));
}

/** Replaces what is held with the page that has this position in its middle. */
export async function loadAround(channelId: string, position: number): Promise<void> {
  const seq = transcripts.peek(channelId)?.seq ?? 0;
  const stretch = await fetchUpTo(channelId, position + limits.messagePage / 2, seq);
  addPage(channelId, () => stretch);
}

/** Finds out which of the messages that seem unsent were posted after all. */
export async function checkUnsent(): Promise<void> {
  const unsent = useOutbox.getState().filter(({ failure }) => failure?.retryable);
  for (const channelId of new Set(unsent.map((message) => message.channelId))) {
    await transcripts.refresh(channelId);
    const held = transcripts.peek(channelId);
    held?.messages.forEach(({ id }) => dropOutgoing(id));
    if (held?.hasLater) await fetchMessages(channelId, {}).catch(() => undefined);
    channelList.invalidate();
  }
}

export async function deleteMessage(id: string): Promise<void> {
  putMessage(await chatApi.erase(id));
}

import type { Message, MessageRange } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import { chatApi } from '@/api/services/chat';
import { defineResource } from '../loader';
import { dropOutgoing } from './outbox';
import { caughtUp, highestSeq, withChange, withEarlier, type Transcript } from './transcript';

async function fetchMessages(channelId: string, range: MessageRange): Promise<Message[]> {
  const messages = await chatApi.messages(channelId, range);
  // A message may have arrived though its acknowledgement never did.
  for (const { id } of messages) dropOutgoing(id);
  return messages;
}

export const transcripts = defineResource<Transcript, string>({
  name: 'transcript',
  async load(channelId, held) {
    if (held) {
      const changes = await fetchMessages(channelId, { after: held.seq });
      // After a long absence, starting afresh is quicker than going through it all.
      if (changes.length < limits.changePage) return caughtUp(held, changes);
    }
    const messages = await fetchMessages(channelId, {});
    return { messages, seq: highestSeq(messages) };
  },
  storedPart: ({ messages, seq }) => ({ messages: messages.slice(-limits.messagePage), seq }),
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

export async function loadEarlier(channelId: string): Promise<void> {
  const asked = transcripts.peek(channelId);
  if (!asked) return;
  const page = await fetchMessages(channelId, { before: asked.messages[0]?.position });
  const seqNow = transcripts.peek(channelId)?.seq ?? 0;
  transcripts.patch((held) => withEarlier(held, page, asked.seq), channelId);
  catchUpIfBehind(channelId, seqNow);
}

export async function deleteMessage(id: string): Promise<void> {
  putMessage(await chatApi.erase(id));
}

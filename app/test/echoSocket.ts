import type { Channel, Message, MessageRange } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import type { ClientFrame, ServerEvent } from '@inhopp/contract/socket';
import { beforeEach } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import type { fakeServer } from './fakeServer';
import { hugo, maja, spinning } from './records';

export const channelId = spinning.chatChannelId;

/** The Spinning channel in memory, as Maja sees it. It echoes each message that it is sent. */
class EchoChannel {
  messages: Message[] = [];
  /** The direction in which frames get lost. */
  loses: 'nothing' | 'sent' | 'received' = 'nothing';
  seq = 0;
  readPosition = 0;
  listener?: (event: ServerEvent) => void = undefined;

  /** From Hugo, unless told otherwise. */
  post(fields: Partial<Message> = {}) {
    const position = this.messages.length + 1;
    return this.write('message', {
      id: randomUUID(),
      channelId,
      position,
      senderId: hugo.id,
      text: `Message ${position}`,
      imageId: null,
      imageSize: null,
      swap: null,
      erased: false,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  erase(message: Message) {
    return this.write('message', { ...message, text: '', imageId: null, swap: null, erased: true });
  }

  updateCard(message: Message, change: object) {
    return this.write('swap_card_updated', { ...message, swap: { ...message.swap!, ...change } });
  }

  hear(frame: ClientFrame) {
    if (this.loses === 'sent') return;
    if (frame.type === 'message') {
      const first = this.messages.find(({ id }) => id === frame.id);
      if (first) this.tell({ type: 'message', ...first });
      else this.post({ id: frame.id, text: frame.text, imageId: frame.imageId, senderId: maja.id });
    }
    if (frame.type === 'read') this.readPosition = frame.position ?? this.messages.length;
    if (frame.type === 'read' || frame.type === 'join') {
      this.tell({ type: 'unread', channelId, ...this.summary() });
    }
  }

  summary(): Channel {
    const { messages, seq, readPosition } = this;
    const unread = messages
      .slice(readPosition)
      .filter(({ senderId, erased, swap }) =>
        swap
          ? swap.status === 'open' && swap.taggedUserIds.includes(maja.id)
          : senderId !== maja.id && !erased,
      );
    return {
      id: channelId,
      name: spinning.name,
      gymId: null,
      conceptId: spinning.id,
      seq,
      readPosition,
      unread: unread.length,
      unreadCards: unread.filter(({ swap }) => swap).map(({ position }) => position),
      lastPosition: messages.length,
      lastMessage: messages.at(-1) ?? null,
    };
  }

  page({ after, before = Infinity }: MessageRange) {
    if (after === undefined) return this.messages.slice(0, before - 1).slice(-limits.messagePage);
    const changes = this.messages.filter(({ seq }) => seq > after);
    return changes.sort((a, b) => a.seq - b.seq).slice(0, limits.changePage);
  }

  private write(type: 'message' | 'swap_card_updated', fields: Omit<Message, 'seq'>) {
    const message = { ...fields, seq: ++this.seq };
    this.messages[message.position - 1] = message;
    this.tell({ type, ...message });
    return message;
  }

  private tell(event: ServerEvent) {
    if (this.loses !== 'received') this.listener?.(event);
  }
}

/** Puts an echoing channel behind the fake server's socket and chat calls, afresh for each test. */
export function echoSocket(server: ReturnType<typeof fakeServer>) {
  const channel = new EchoChannel();

  beforeEach(() => {
    Object.assign(channel, new EchoChannel());
    server.on('GET /channels', () => [channel.summary()]);
    server.on('GET /channels/:id/members', () => [maja.id, hugo.id]);
    server.on('GET /channels/:id/messages', ({ query }) => channel.page(query));
    server.on('DELETE /messages/:id', ({ params }) =>
      channel.erase(channel.messages.find(({ id }) => id === params.id)!),
    );
    globalThis.WebSocket = class extends globalThis.WebSocket {
      constructor(url: string) {
        super(url);
        channel.listener = async (event) => {
          await Promise.resolve();
          this.onmessage?.({ data: JSON.stringify(event) } as MessageEvent);
        };
      }

      override send(json: string) {
        super.send(json);
        channel.hear(JSON.parse(json));
      }
    };
  });

  return channel;
}

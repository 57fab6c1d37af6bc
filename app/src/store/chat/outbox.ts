import { asRequestError, RequestError } from '@/api/requestError';
import { chatApi } from '@/api/services/chat';
import { timing } from '@/config/timing';
import { newId } from '@/services/ids';
import { onServerEvent, sendFrame } from '@/services/socket';
import { kept } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { createUserStore, onUserChange } from '../lifecycle';
import { editDraft, type Draft } from './drafts';

/** A message of mine that the server has not acknowledged. */
export interface Outgoing extends Draft {
  id: string;
  channelId: string;
  senderId: string;
  createdAt: string;
  /** How much of the picture is uploaded, from 0 to 1. */
  progress?: number;
  /** Set once the picture is uploaded. */
  imageId?: string;
  failure?: RequestError;
}

// One message a key, so that two browser tabs do not write over each other's.
const prefix = 'chatOutbox:';
const deadlines = new Map<string, ReturnType<typeof setTimeout>>();

// What was unsent when the app closed may be old news, so it waits for the user to retry.
export const useOutbox = createUserStore<{ outgoing: Outgoing[] }>(() => ({
  outgoing: kept
    .readAll<Outgoing>(prefix)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((message) => ({
      ...message,
      failure: new RequestError('timed_out'),
    })),
}));

const waiting = (): Outgoing[] => useOutbox.getState().outgoing;
const find = (id: string): Outgoing | undefined => waiting().find((message) => message.id === id);

function amend(id: string, change: Partial<Outgoing>): void {
  const message = find(id);
  if (message) useOutbox.setState({ outgoing: withItem(waiting(), { ...message, ...change }) });
}

function stopWaiting(id: string): void {
  clearTimeout(deadlines.get(id));
  deadlines.delete(id);
}

function fail(id: string, failure: RequestError): void {
  stopWaiting(id);
  amend(id, { failure, ...(failure.code === 'image_gone' && { imageId: undefined }) });
}

function transmit(id: string): void {
  const message = find(id);
  if (!message) return;
  const { channelId, text, imageId } = message;
  sendFrame({ type: 'message', id, channelId, text, imageId });
}

/** Sends it, or sends it again: the server posts each id once. It never rejects. */
export async function deliver({ id, picture, imageId }: Outgoing): Promise<void> {
  amend(id, { failure: undefined, progress: imageId ? 1 : 0 });
  if (picture && !imageId) {
    try {
      const image = await chatApi.upload(picture, (progress) => amend(id, { progress }));
      amend(id, { imageId: image.id });
    } catch (error) {
      return fail(id, asRequestError(error));
    }
  }
  deadlines.set(
    id,
    setTimeout(() => fail(id, new RequestError('timed_out')), timing.request),
  );
  transmit(id);
}

export function sendDraft(channelId: string, senderId: string, { text, picture }: Draft): void {
  const createdAt = new Date().toISOString();
  const message = { id: newId(), channelId, senderId, createdAt, text: text.trim(), picture };
  useOutbox.setState({ outgoing: [...waiting(), message] });
  if (message.text)
    kept.write(prefix + message.id, { ...message, picture: undefined }).catch(console.warn);
  editDraft(channelId, { text: '', picture: undefined });
  void deliver(message);
}

export function dropOutgoing(id: string): void {
  stopWaiting(id);
  if (!find(id)) return;
  useOutbox.setState({ outgoing: withoutId(waiting(), id) });
  kept.remove(prefix + id).catch(console.warn);
}

onServerEvent('message', ({ id }) => dropOutgoing(id));
onServerEvent('error', (refusal) => {
  if (refusal.id) fail(refusal.id, new RequestError(refusal.code, 400, refusal));
});
onServerEvent('ready', () => [...deadlines.keys()].forEach(transmit));
onUserChange(() => [...deadlines.keys()].forEach(stopWaiting));

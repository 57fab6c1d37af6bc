import type { ServerEvent } from '@inhopp/contract/socket';
import { asRequestError, RequestError } from '@/api/requestError';
import { chatApi } from '@/api/services/chat';
import { timing } from '@/config/timing';
import { newId } from '@/services/ids';
import { sendFrame } from '@/services/socket';
import { withItem } from '@/utils/lists';
import { createKeptList } from '../keptList';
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

const deadlines = new Map<string, ReturnType<typeof setTimeout>>();

const outbox = createKeptList<Outgoing>('chatOutbox:', {
  order: (a, b) => a.createdAt.localeCompare(b.createdAt),
  toStored: ({ picture, ...message }) => (message.text ? message : undefined),
  // What was unsent when the app closed may be old news, so it waits for the user to retry.
  fromStored: (message) => ({ ...message, failure: new RequestError('timed_out') }),
  syncTabs: false,
});
export const useOutbox = outbox.useItems;

const find = (id: string): Outgoing | undefined =>
  useOutbox.getState().find((message) => message.id === id);

/** How the sending goes is not stored. */
function update(id: string, change: Partial<Outgoing>): void {
  const message = find(id);
  if (message) useOutbox.setState((all) => withItem(all, { ...message, ...change }), true);
}

function stopWaiting(id: string): void {
  clearTimeout(deadlines.get(id));
  deadlines.delete(id);
}

function fail(id: string, failure: RequestError): void {
  stopWaiting(id);
  update(id, { failure, ...(failure.code === 'image_gone' && { imageId: undefined }) });
}

function transmit(id: string): void {
  const message = find(id);
  if (!message) return;
  const { channelId, text, imageId } = message;
  sendFrame({ type: 'message', id, channelId, text, imageId });
}

/** Sends it, or sends it again: the server posts each id once. It never rejects. */
export async function deliver({ id, picture, imageId }: Outgoing): Promise<void> {
  update(id, { failure: undefined, progress: imageId ? 1 : 0 });
  if (picture && !imageId) {
    try {
      const image = await chatApi.upload(picture, (progress) => update(id, { progress }));
      update(id, { imageId: image.id });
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
  outbox.put(message).catch(console.warn);
  editDraft(channelId, { text: '', picture: undefined });
  void deliver(message);
}

export function dropOutgoing(id: string): void {
  stopWaiting(id);
  if (find(id)) outbox.drop(id);
}

export function failRefused(refusal: Extract<ServerEvent, { type: 'error' }>): void {
  if (refusal.id) fail(refusal.id, new RequestError(refusal.code, 400, refusal));
}

export const resendWaiting = (): void => [...deadlines.keys()].forEach(transmit);
export const stopSending = (): void => [...deadlines.keys()].forEach(stopWaiting);

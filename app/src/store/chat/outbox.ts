import type { ServerEvent } from '@inhopp/contract/socket';
import { asRequestError, RequestError } from '@/api/requestError';
import { chatApi } from '@/api/services/chat';
import { timing } from '@/config/timing';
import { newId } from '@/services/ids';
import { sendFrame } from '@/services/socket';
import { withItem } from '@/utils/lists';
import { createSignal } from '@/utils/signal';
import { createKeptList } from '../keptList';
import { editDraft, type Draft } from './drafts';
import { erasePicture, restorePicture, withoutUri } from './pictures';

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

/** A channel sends one message at a time, so that they arrive in the order written. */
const uploading = new Set<string>();
const deadlines = new Map<string, ReturnType<typeof setTimeout>>();
const unacknowledged = createSignal();

/** Runs when a message has had no answer in time. It may have been posted all the same. */
export const onUnacknowledged = unacknowledged.listen;

const outbox = createKeptList<Outgoing>('chatOutbox:', {
  order: (a, b) => a.createdAt.localeCompare(b.createdAt),
  toStored: (message) => ({ ...message, picture: withoutUri(message.picture) }),
  // What was unsent when the app closed may be old news, so it waits for the user to retry.
  fromStored: (message) => ({ ...message, failure: new RequestError('timed_out') }),
  syncTabs: false,
});
export const useOutbox = outbox.useItems;

const find = (id: string): Outgoing | undefined =>
  useOutbox.getState().find((message) => message.id === id);

const outgoingIn = (channelId: string): Outgoing[] =>
  useOutbox.getState().filter((message) => message.channelId === channelId);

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
  const channelId = find(id)?.channelId;
  if (!channelId) return;
  update(id, { failure, ...(failure.code === 'image_gone' && { imageId: undefined }) });
  // Those behind it must not overtake it, unless the server will not have it.
  if (failure.retryable)
    for (const behind of outgoingIn(channelId))
      update(behind.id, { failure: behind.failure ?? failure });
  void sendNext(channelId);
}

function transmit(id: string): void {
  const message = find(id);
  if (!message) return;
  const { channelId, text, imageId } = message;
  sendFrame({ type: 'message', id, channelId, text, imageId });
}

async function sendNext(channelId: string): Promise<void> {
  const waiting = outgoingIn(channelId).filter(({ failure }) => !failure);
  if (!waiting[0] || waiting.some(({ id }) => uploading.has(id) || deadlines.has(id))) return;
  const { id, picture, imageId } = waiting[0];
  if (picture && !imageId) {
    uploading.add(id);
    try {
      const { uri } = await restorePicture(picture);
      if (!uri) throw new RequestError('image_gone', 410);
      const image = await chatApi.upload({ ...picture, uri }, (progress) =>
        update(id, { progress }),
      );
      update(id, { imageId: image.id });
    } catch (error) {
      fail(id, asRequestError(error));
    }
    uploading.delete(id);
    return sendNext(channelId);
  }
  function giveUp(): void {
    fail(id, new RequestError('timed_out'));
    unacknowledged.emit();
  }
  deadlines.set(id, setTimeout(giveUp, timing.request));
  transmit(id);
}

/** Sends it again, in order with the others that got no answer. The server posts each id once. */
export function deliver(retried: Outgoing): Promise<void> {
  for (const { id, failure, imageId } of outgoingIn(retried.channelId)) {
    if (id === retried.id || failure?.retryable)
      update(id, { failure: undefined, progress: imageId ? 1 : 0 });
  }
  return sendNext(retried.channelId);
}

export function sendDraft(channelId: string, senderId: string, { text, picture }: Draft): void {
  // Later than the one before it, whatever the clock says, since this orders them after a restart.
  const after = outgoingIn(channelId).map(({ createdAt }) => Date.parse(createdAt) + 1);
  const createdAt = new Date(Math.max(Date.now(), ...after)).toISOString();
  const message = { id: newId(), channelId, senderId, createdAt, text: text.trim(), picture };
  outbox.put({ ...message, progress: 0 }).catch(console.warn);
  editDraft(channelId, { text: '', picture: undefined });
  void sendNext(channelId);
}

export function dropOutgoing(id: string): void {
  stopWaiting(id);
  const message = find(id);
  if (!message) return;
  outbox.drop(id);
  if (message.picture) erasePicture(message.picture);
  void sendNext(message.channelId);
}

export async function restoreOutgoingPictures(): Promise<void> {
  for (const { id, picture } of useOutbox.getState())
    if (picture) update(id, { picture: await restorePicture(picture) });
}

export function failRefused(refusal: Extract<ServerEvent, { type: 'error' }>): void {
  if (refusal.id) fail(refusal.id, new RequestError(refusal.code, 400, refusal));
}

export const resendWaiting = (): void => [...deadlines.keys()].forEach(transmit);
export const stopSending = (): void => [...deadlines.keys()].forEach(stopWaiting);

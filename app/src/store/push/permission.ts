import { keepStorage } from '@/services/homeScreen';
import { tray } from '@/services/push/tray';
import type { PushPermission } from '@/services/push/types';
import { cache, kept } from '@/services/userStorage';
import { createUserStore } from '../lifecycle';

/** What the user said to our own question, which comes before the system's. */
type Reply = 'yes' | 'later';

const replyKey = 'pushReply';
const storageKey = 'storageAskedWith';

interface PermissionState {
  permission?: PushPermission;
  reply?: Reply;
  /** A browser can once its service worker is installed. */
  canPush: boolean;
}

export const usePushPermission = createUserStore<PermissionState>(() => ({
  reply: kept.read<Reply>(replyKey),
  canPush: !!tray.phone,
}));

/** Firefox asks the user, so this is done once, and again when Chromium's answer may differ. */
function keepStorageOnce(permission: PushPermission): void {
  if (tray.phone) return;
  if (cache.read(storageKey) !== permission) keepStorage();
  cache.write(storageKey, permission);
}

export async function readPushPermission(): Promise<void> {
  const permission = await tray.permission();
  keepStorageOnce(permission);
  // Android would ask a second time, but one refusal is a refusal.
  const refused =
    tray.phone && permission === 'unasked' && usePushPermission.getState().reply === 'yes';
  usePushPermission.setState({ permission: refused ? 'denied' : permission });
}

function remember(reply: Reply): void {
  usePushPermission.setState({ reply });
  kept.write(replyKey, reply).catch(console.warn);
}

export async function allowPush(): Promise<void> {
  await tray.askPermission();
  remember('yes');
  await readPushPermission();
}

export const postponePush = (): void => remember('later');

import { tray } from '@/services/push/tray';

// What is read or taken back, here or on another device, leaves the lock screen too.

export const dismissNotices = ({ ids }: { ids: string[] }): void =>
  tray.dismiss(({ id }) => ids.includes(id));

export function dismissReadMessages(read: { channelId: string; readPosition: number }): void {
  tray.dismiss(
    ({ subject }) =>
      'channelId' in subject &&
      subject.channelId === read.channelId &&
      (subject.position ?? 0) <= read.readPosition,
  );
}

export function dismissIfErased(message: { id: string; erased: boolean }): void {
  if (message.erased) tray.dismiss(({ id }) => id === message.id);
}

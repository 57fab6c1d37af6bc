import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';
import { tray } from '@/services/push/tray';
import { useUnreadTotal } from '@/store/chat/channels';
import { unreadNotices } from '@/store/inbox';
import { useResource } from '@/store/loader';

/** Keeps the number on the app's icon: unread notifications and messages together. */
export function IconCount(): null {
  const notices = useResource(unreadNotices).data?.unread;
  const messages = useUnreadTotal();

  useEffect(() => {
    if (notices === undefined) return;
    const show = (): void => tray.showCount(notices + messages);
    show();
    // Pushes set it while the app is away, also for news that is then read elsewhere.
    return onForeground(show);
  }, [notices, messages]);

  return null;
}

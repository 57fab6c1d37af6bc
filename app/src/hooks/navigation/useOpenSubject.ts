import { noticeTarget } from '@inhopp/contract/noticePath';
import type { InboxNotice, PushSubject } from '@inhopp/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import { markNoticeRead } from '@/store/inbox';
import { useMe } from '@/store/signIn';

/** Opens what a push or an inbox entry is about. A summary of several sessions opens their list. */
export function useOpenSubject(): (subject: PushSubject) => void {
  const navigation = useNavigation();
  const { gymIds, role } = useMe();

  function openNotice(notice: InboxNotice): void {
    // At a gym that I have left, only the notice can still say what the session was.
    if (notice.session && !gymIds.includes(notice.session.gymId))
      return navigation.navigate('Notice', { id: notice.id });

    const target = noticeTarget(notice);
    switch (target.page) {
      case 'sessions':
        return navigation.navigate('Session', { id: target.id });
      case 'notifications':
        return navigation.navigate('Notice', { id: target.id });
      case 'coach':
        return role === 'admin' ? navigation.navigate('Coach', { id: target.id }) : undefined;
      case 'openings':
        return navigation.navigate('Openings');
      case 'time-away':
        return navigation.navigate('TimeAway');
      case 'server-status':
        return navigation.navigate('ServerStatus');
      default:
        return navigation.navigate('Account');
    }
  }

  return (subject) => {
    if ('channelId' in subject)
      return navigation.navigate('Channel', { id: subject.channelId, position: subject.position });
    if ('test' in subject) return navigation.navigate('NotificationSettings');
    markNoticeRead(subject.notice);
    openNotice(subject.notice);
  };
}

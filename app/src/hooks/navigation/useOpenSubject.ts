import type { InboxNotice, PushSubject } from '@inhopp/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import { useDirectory } from '@/hooks/common/useDirectory';
import { markNoticeRead } from '@/store/inbox';
import { useIsAdmin } from '@/store/signIn';
import { dayIn } from '@/utils/days';
import { useOpenPlanning } from './useOpenPlanning';

/** Opens what a push or an inbox entry is about. A summary of several sessions opens their list. */
export function useOpenSubject(): (subject: PushSubject) => void {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { gym } = useDirectory();
  const openPlanning = useOpenPlanning();

  function openNotice({ kind, session, count }: InboxNotice): void {
    if (!session) return navigation.navigate('Account');
    if (count <= 1) return navigation.navigate('Session', { id: session.id });
    const { gymId } = session;
    const date = dayIn(session.start, gym(gymId).timezone);

    switch (kind) {
      case 'tagged':
      case 'coach_needed':
      case 'swap_reminder':
        return navigation.navigate('Openings');
      case 'uncovered':
      case 'coach_left':
        return isAdmin ? navigation.navigate('Attention') : openPlanning({ gymId, date });
      case 'swap_expired':
        return openPlanning({ gymId, date });
      default:
        return navigation.navigate(
          'Tabs',
          { screen: 'MySessions', params: { date } },
          { pop: true },
        );
    }
  }

  return (subject) => {
    if ('channelId' in subject) return navigation.navigate('Channel', { id: subject.channelId });
    if ('test' in subject) return navigation.navigate('NotificationSettings');
    markNoticeRead(subject.notice);
    openNotice(subject.notice);
  };
}

import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import { holdSessions } from '@/store/sessions';

/** Opens Session detail, which draws the given copy at once while it fetches the rest. */
export function useOpenSession(): (session: Session) => void {
  const navigation = useNavigation();
  return (session) => {
    holdSessions([session]);
    navigation.navigate('Session', { id: session.id });
  };
}

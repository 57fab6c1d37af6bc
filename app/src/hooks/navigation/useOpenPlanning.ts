import { useNavigation } from '@react-navigation/native';
import type { TabParams } from '@/navigation/types';

/** Opens a gym's week at a day, closing the screens that lie over the tabs. */
export function useOpenPlanning(): (at: NonNullable<TabParams['Planning']>) => void {
  const navigation = useNavigation();
  return ({ gymId, date }) =>
    navigation.navigate('Tabs', { screen: 'Planning', params: { gymId, date } }, { pop: true });
}

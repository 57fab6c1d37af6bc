import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= layout.wideFrom;
}

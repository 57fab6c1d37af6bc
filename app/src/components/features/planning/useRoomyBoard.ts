import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

export function useRoomyBoard(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= layout.roomyFrom;
}

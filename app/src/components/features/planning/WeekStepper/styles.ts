import { StyleSheet } from 'react-native';
import { layout, radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  // Wide enough for any week, so that the arrows stay under the pointer.
  name: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: layout.board.weekName,
    minHeight: sizes.touch,
    borderRadius: radii.sm,
  },
});

import { StyleSheet } from 'react-native';
import { hues, radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  cover: { ...StyleSheet.absoluteFill, width: '100%' },
  rounded: { borderRadius: radii.md },
  unseen: { opacity: 0 },
  cell: {
    width: '14.28%',
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  day: {
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: hues.blue.tint },
  chosen: { backgroundColor: hues.blue.fill },
});

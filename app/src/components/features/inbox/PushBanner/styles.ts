import { StyleSheet } from 'react-native';
import { layout, shadows, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  // Under the header, so that the way back, the bell and any toast stay in view.
  place: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: layout.dialog,
    marginTop: sizes.header,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: shadows.raised,
});

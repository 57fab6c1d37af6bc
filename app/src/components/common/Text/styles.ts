import { StyleSheet } from 'react-native';
import { colors, fonts, textStyles } from '@/theme';

export const styles = StyleSheet.create({
  ...textStyles,
  outermost: { color: colors.text, flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // Without the minimum width, a browser lets a long word push its row off the screen.
  grow: { flex: 1, minWidth: 0 },
});

import { StyleSheet } from 'react-native';
import { colors, fonts, textStyles } from '@/theme';

export const styles = StyleSheet.create({
  ...textStyles,
  outermost: { color: colors.text, flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

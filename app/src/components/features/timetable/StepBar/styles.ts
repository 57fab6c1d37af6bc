import { StyleSheet } from 'react-native';
import { colors, hues, radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  bar: { height: sizes.dot, borderRadius: radii.round, backgroundColor: colors.well },
  done: { backgroundColor: hues.green.bright },
  current: { backgroundColor: hues.blue.bright },
});

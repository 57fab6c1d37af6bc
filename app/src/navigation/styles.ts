import { StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '@/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  besideRail: { flex: 1, flexDirection: 'row' },
  centred: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  // Unlike `display: none`, this keeps a list's size and scroll position.
  behind: { visibility: 'hidden' } as ViewStyle,
});

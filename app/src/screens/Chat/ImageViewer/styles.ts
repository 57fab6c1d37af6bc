import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '@/theme';

export const zoom = 2.5;

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  bar: { height: sizes.header, paddingLeft: spacing.md, paddingRight: spacing.list },
  fill: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  trouble: { position: 'absolute', left: 0, right: 0, padding: spacing.md },
});

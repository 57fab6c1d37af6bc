import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: sizes.edge, height: sizes.bar },
  grow: { flex: 1 },
  block: { flexBasis: sizes.edge, flexShrink: 1, borderRadius: radii.xs },
});

import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

const sliver = 0.05;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Rows are measured from their offset parent. Were that the scroller, scrolling would shift them.
  scroller: Platform.select<ViewStyle>({
    web: { position: 'static', transform: 'none' },
    default: {},
  }),
  // As a flex box, a browser would go through every row at each letter.
  content: { padding: spacing.md, ...Platform.select<object>({ web: { display: 'block' } }) },
  // Padding and not a gap, so that a dragged row moves its neighbours by its whole height.
  part: { paddingBottom: spacing.list },
  narrowed: { paddingRight: sliver },
});

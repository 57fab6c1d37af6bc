import { StyleSheet } from 'react-native';
import { centred, colors, hues, layout, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  myRow: { flexDirection: 'row-reverse', paddingLeft: spacing.md },
  avatar: { width: sizes.circle.sm + spacing.sm, justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: layout.dialog,
    paddingHorizontal: spacing.list,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    cursor: 'auto',
  },
  mine: { borderColor: hues.blue.fill, backgroundColor: hues.blue.fill },
  erased: {
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
    backgroundColor: colors.surface,
  },
  withImage: { maxWidth: sizes.thumbnail + 2 * (spacing.list + sizes.hairline) },
  aside: {
    ...centred,
    minWidth: sizes.touch,
    paddingHorizontal: spacing.xs,
  },
  options: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
  },
  failure: { paddingTop: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { centred, colors, layout, radii, shadows, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
    ...shadows.card,
  },
  items: { flexDirection: 'row', width: '100%', maxWidth: layout.column, alignSelf: 'center' },
  // Each is as wide as its label needs, so that none is cut short on a narrow phone.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    // A press would put the browser's caret in the tab that is left, which is then laid out again.
    userSelect: 'none',
  },
  pill: {
    ...centred,
    width: sizes.button,
    height: sizes.circle.sm,
    borderRadius: radii.md,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xxs },
});

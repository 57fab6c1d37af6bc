import { StyleSheet } from 'react-native';
import { colors, layout, radii, shadows, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.column,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dialog: {
    maxWidth: layout.dialog,
    padding: spacing.sm,
    borderRadius: radii.xl,
    ...shadows.raised,
  },
  tall: { flexGrow: 1 },
  header: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    userSelect: 'none',
  },
  grabber: {
    alignSelf: 'center',
    width: sizes.circle.md,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.list, padding: spacing.md, paddingTop: spacing.xs },
  underList: {
    paddingTop: spacing.list,
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
  },
  fitted: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { colors, hues, radii, row, sizes, spacing } from '@/theme';

export const paints = {
  main: { face: hues.green.bright, edge: colors.mainEdge, ink: colors.mainText },
  secondary: { face: colors.surface, edge: colors.borderStrong, ink: colors.text },
  danger: { face: hues.red.fill, edge: hues.red.edge, ink: colors.inverse },
  blue: { face: hues.blue.fill, edge: hues.blue.edge, ink: colors.inverse },
  disabled: { face: colors.well, edge: colors.borderStrong, ink: colors.muted },
};

export const styles = StyleSheet.create({
  button: { paddingBottom: sizes.edge, borderRadius: radii.md, maxWidth: '100%' },
  edge: { ...StyleSheet.absoluteFill, top: sizes.edge, borderRadius: radii.md },
  face: {
    flexGrow: 1,
    minHeight: sizes.button - sizes.edge,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: sizes.outline,
  },
  compact: { minHeight: sizes.touch - sizes.edge, paddingHorizontal: spacing.list },
  sunk: { transform: [{ translateY: sizes.edge }] },
  content: {
    ...row(spacing.sm),
    justifyContent: 'center',
  },
  unseen: { opacity: 0 },
  spinner: { position: 'absolute', alignSelf: 'center' },
});

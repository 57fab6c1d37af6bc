import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, hues, radii, shadows, sizes, spacing, type Hue } from '@/theme';

export const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: sizes.hairline, borderColor: colors.border },
  white: { backgroundColor: colors.surface, ...shadows.card },
  row: { flexDirection: 'row', flexGrow: 1 },
  inside: { flex: 1, justifyContent: 'center', borderRadius: radii.lg },
  action: { justifyContent: 'center', paddingRight: spacing.list, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.list },
});

const oneThirdOpaque = '55';

export function tintedIn(hue: Hue): ViewStyle {
  if (hue === 'grey') return { backgroundColor: colors.page };
  return { backgroundColor: hues[hue].tint, borderColor: hues[hue].bright + oneThirdOpaque };
}

export function outlinedIn(hue: Hue): ViewStyle {
  return { borderColor: hues[hue].fill, borderWidth: sizes.outline };
}

import { StyleSheet } from 'react-native';
import { colors, layout, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  page: { flex: 1 },
  // If the page itself clipped them, a browser could scroll it aside, with no way back.
  bubbles: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  bubble: {
    position: 'absolute',
    height: '32%',
    aspectRatio: 1,
    borderRadius: radii.round,
    backgroundColor: colors.glow,
  },
  upper: { top: '-9%', right: -sizes.circle.xl },
  lower: { bottom: '-10%', left: -2 * sizes.circle.xl },
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: layout.dialog,
    alignSelf: 'center',
    paddingHorizontal: spacing.md + spacing.xs,
    paddingVertical: spacing.xl,
  },
  tile: {
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  away: { display: 'none' },
  name: { paddingBottom: spacing.md },
});

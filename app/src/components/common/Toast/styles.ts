import { StyleSheet } from 'react-native';
import { colors, layout, radii, shadows, spacing } from '@/theme';

export const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.list,
    maxWidth: layout.dialog,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    ...shadows.raised,
  },
  untouchable: { pointerEvents: 'none' },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.list },
});

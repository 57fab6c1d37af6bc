import { StyleSheet } from 'react-native';
import { centred, colors, hues, radii, sizes, spacing, stylesFor } from '@/theme';

export const styles = StyleSheet.create({
  header: { rowGap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // The stepper takes the free room, until the views have to move to a line of their own.
  stepper: { flexGrow: 1000 },
  pageName: { flexGrow: 1 },
  views: { flexGrow: 1, marginHorizontal: spacing.xs },
  column: { flex: 1 },
  target: {
    ...centred,
    alignSelf: 'stretch',
    minHeight: sizes.field,
    paddingHorizontal: sizes.hairline,
    borderRadius: radii.sm,
    userSelect: 'none',
  },
  circle: {
    ...centred,
    width: '100%',
    maxWidth: sizes.touch,
    aspectRatio: 1,
    borderRadius: radii.round,
    borderWidth: sizes.outline,
    borderColor: 'transparent',
    paddingBottom: spacing.xs,
  },
  busy: { backgroundColor: colors.well },
  today: { backgroundColor: colors.surface, borderColor: hues.blue.fill },
  selected: { backgroundColor: hues.blue.fill },
  dots: { position: 'absolute', bottom: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
  whiteDot: { backgroundColor: colors.inverse },
});

export const dotColors = stylesFor(hues, ({ bright }) => ({ backgroundColor: bright }));

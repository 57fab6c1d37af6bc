import type { ImageSize } from '@inhopp/contract/chat';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { centred, colors, hues, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  frame: {
    ...centred,
    width: sizes.thumbnail,
    maxWidth: '100%',
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  track: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  progress: { height: sizes.dot, borderRadius: radii.round, backgroundColor: hues.green.fill },
});

const tallest = 3 / 4;
const widest = 5 / 2;

/** Sized before the image arrives, so that the conversation does not jump when it does. */
export const frameFor = ({ width, height }: ImageSize): StyleProp<ViewStyle> => [
  styles.frame,
  { aspectRatio: Math.min(widest, Math.max(tallest, width / height)) },
];

import { StyleSheet, type ViewStyle } from 'react-native';
import { fonts, hues, spacing } from '@/theme';

export const styles = StyleSheet.create({
  italic: { fontFamily: fonts.italic },
  boldItalic: { fontFamily: fonts.boldItalic },
  link: { color: hues.blue.fill, textDecorationLine: 'underline' },
  apart: { marginTop: spacing.sm },
  marker: { minWidth: spacing.md, paddingRight: spacing.xs },
});

// Deeper than this, a small phone would have no width left for the text.
const deepest = 4;

export const indentedBy = (depth: number): ViewStyle | false =>
  depth > 1 && { paddingLeft: (Math.min(depth, deepest) - 1) * spacing.md };

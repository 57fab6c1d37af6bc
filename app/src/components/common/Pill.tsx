import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, grounds, hues, radii, row, sizes, spacing, type Hue } from '@/theme';
import { Icon, type GlyphName } from './Icon';
import { Text } from './Text';

export function pillPaint(hue: Hue, solid: boolean): { backgroundColor: string; ink: string } {
  return solid
    ? { backgroundColor: hues[hue].fill, ink: colors.inverse }
    : { backgroundColor: hues[hue].tint, ink: hues[hue].edge };
}

interface Props {
  label: string;
  hue?: Hue;
  solid?: boolean;
  icon?: GlyphName;
  /** Shortens the label to the room that a row has left. */
  oneLine?: boolean;
}

export function Pill({ label, hue = 'grey', solid = false, icon, oneLine }: Props): ReactElement {
  const { ink } = pillPaint(hue, solid);

  // The outer view keeps the pill as wide as its text, in a column as in a row.
  return (
    <View style={[styles.holder, oneLine && styles.yielding]}>
      <View style={[styles.pill, grounds[solid ? 'solid' : 'tint'][hue]]}>
        {icon && <Icon name={icon} size="xs" color={ink} />}
        <Text variant="badge" color={ink} numberOfLines={oneLine ? 1 : undefined}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  yielding: { flexShrink: 1 },
  pill: {
    ...row(spacing.xs),
    flexShrink: 1,
    minHeight: sizes.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
});

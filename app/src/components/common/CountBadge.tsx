import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { centred, radii, sizes, spacing, type Hue } from '@/theme';
import { pillPaint } from './Pill';
import { Text } from './Text';

interface Props {
  count: number;
  hue?: Hue;
  solid?: boolean;
  /** Higher counts read as "99+". */
  max?: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing for a count of zero. */
export function CountBadge({
  count,
  hue = 'red',
  solid = true,
  max = 99,
  style,
}: Props): ReactElement | null {
  if (count <= 0) return null;
  const { backgroundColor, ink } = pillPaint(hue, solid);

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Text variant="badge" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > max ? `${max}+` : String(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...centred,
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.round,
  },
});

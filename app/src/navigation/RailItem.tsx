import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type GlyphName, Icon, Tappable, Text } from '@/components/common';
import { colors, type Hue, hues, radii, row, spacing } from '@/theme';

interface Props extends ComponentProps<typeof Tappable> {
  title: string;
  icon: GlyphName;
  hue: Hue;
  active: boolean;
}

/** Its children stand after the title, such as a count. */
export function RailItem({ title, icon, hue, active, children, ...press }: Props): ReactElement {
  const ink = active ? hues[hue].edge : colors.muted;

  return (
    <Tappable {...press} style={[styles.item, active && { backgroundColor: hues[hue].tint }]}>
      <Icon name={icon} size="lg" color={ink} />
      <Text variant="medium" color={ink} grow>
        {title}
      </Text>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: {
    ...row(spacing.sm),
    minHeight: spacing.xxl,
    paddingLeft: spacing.list,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
});

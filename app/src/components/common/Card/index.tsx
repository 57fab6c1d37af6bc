import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import {
  colors,
  gaps,
  hues,
  radii,
  shadows,
  sizes,
  spacing,
  stylesFor,
  type Hue,
  type Space,
} from '@/theme';
import { Tappable } from '../Tappable';
import { RisingView } from './RisingView';

const oneThirdOpaque = '55';

function tintedIn(hue: Hue): ViewStyle {
  if (hue === 'grey') return { backgroundColor: colors.page };
  return { backgroundColor: hues[hue].tint, borderColor: hues[hue].bright + oneThirdOpaque };
}

function outlinedIn(hue: Hue): ViewStyle {
  return { borderColor: hues[hue].fill, borderWidth: sizes.outline };
}

interface Props {
  onPress?: () => void;
  onPressIn?: () => void;
  /** Names a pressable card, whose text is otherwise its name. */
  'aria-label'?: string;
  /** A control of its own to the right, outside the pressable part. */
  action?: ReactNode;
  /** Controls of their own at the bottom, outside the pressable part. */
  footer?: ReactNode;
  tint?: Hue;
  outline?: Hue;
  /** Less padding above and below, for rows of a list. */
  compact?: boolean;
  padding?: Space;
  gap?: Space;
  /** Fades and rises in. */
  animated?: boolean;
  style?: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function Card({
  onPress,
  action,
  footer,
  tint,
  outline,
  compact,
  padding = 'md',
  gap = 'list',
  animated,
  style,
  onLayout,
  children,
  ...pressable
}: Props): ReactElement {
  const Frame = animated ? RisingView : View;
  const inside = [
    styles.inside,
    gaps[gap],
    paddings.vertical[compact ? 'list' : padding],
    paddings.left[padding],
    paddings.right[action ? 'sm' : padding],
  ];

  return (
    <Frame
      onLayout={onLayout}
      style={[
        styles.card,
        tint ? tintedIn(tint) : styles.white,
        outline && outlinedIn(outline),
        style,
      ]}
    >
      <View style={styles.row}>
        {onPress ? (
          <Tappable {...pressable} onPress={onPress} style={inside}>
            {children}
          </Tappable>
        ) : (
          <View style={inside}>{children}</View>
        )}
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: sizes.hairline, borderColor: colors.border },
  white: { backgroundColor: colors.surface, ...shadows.card },
  row: { flexDirection: 'row', flexGrow: 1 },
  inside: { flex: 1, justifyContent: 'center', borderRadius: radii.lg },
  action: { justifyContent: 'center', paddingRight: spacing.list, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.list },
});

const paddings = {
  vertical: stylesFor(spacing, (paddingVertical) => ({ paddingVertical })),
  left: stylesFor(spacing, (paddingLeft) => ({ paddingLeft })),
  right: stylesFor(spacing, (paddingRight) => ({ paddingRight })),
};

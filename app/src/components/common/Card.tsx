import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useEntrance } from '@/hooks/layout/useEntrance';
import { colors, hues, radii, shadows, sizes, spacing, type Hue, type Space } from '@/theme';
import { Tappable } from './Tappable';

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

function RisingView({ style, ...rest }: ViewProps): ReactElement {
  return <Animated.View {...rest} style={[style, useEntrance(spacing.list)]} />;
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
  ...name
}: Props): ReactElement {
  const Frame = animated ? RisingView : View;
  const inside = [
    styles.inside,
    {
      gap: spacing[gap],
      paddingVertical: spacing[compact ? 'list' : padding],
      paddingLeft: spacing[padding],
      paddingRight: spacing[action ? 'sm' : padding],
    },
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
          <Tappable {...name} onPress={onPress} style={inside}>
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

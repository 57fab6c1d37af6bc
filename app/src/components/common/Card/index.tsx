import type { ReactElement, ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { useEntrance } from '@/hooks/useEntrance';
import { spacing, type Hue, type Space } from '@/theme';
import { Tappable } from '../Tappable';
import { outlinedIn, styles, tintedIn } from './styles';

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

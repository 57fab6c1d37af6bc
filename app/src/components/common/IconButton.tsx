import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { circle, colors, hues, sizes, spacing, type Hue } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type GlyphName } from './Icon';
import { IconCircle } from './IconCircle';
import { Tappable } from './Tappable';

interface Props {
  icon: GlyphName;
  /** What a screen reader says. It should include the count, if there is one. */
  label: string;
  onPress: () => void;
  hue?: Hue;
  /** Leaves out the circle. */
  plain?: boolean;
  count?: number;
  busy?: boolean;
  disabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  hue,
  plain,
  count = 0,
  busy,
  disabled,
}: Props): ReactElement {
  const face = plain ? (
    <Icon name={icon} size="lg" tone={hue} color={disabled ? hues.grey.bright : undefined} />
  ) : (
    <IconCircle icon={icon} hue={hue && !disabled ? hue : 'grey'} />
  );

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.target}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.muted} /> : face}
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: circle(sizes.touch),
  count: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});

import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, row, sizes, spacing, type Hue } from '@/theme';
import { Icon, type GlyphName } from './Icon';
import { Tappable } from './Tappable';
import { Text, toneColor } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  hue?: Hue;
  /** On a tint, pass the hue's `edge`. */
  color?: string;
  icon?: GlyphName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  hue = 'blue',
  color,
  icon,
  style,
  ...rest
}: Props): ReactElement {
  const ink = rest.disabled ? toneColor('muted') : (color ?? toneColor(hue));

  return (
    <Tappable {...rest} style={[styles.link, style]}>
      {icon && <Icon name={icon} size="sm" color={ink} />}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    ...row(spacing.xs),
    justifyContent: 'center',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    borderRadius: radii.sm,
  },
});

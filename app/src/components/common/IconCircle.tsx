import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { circle, colors, grounds, hues, sizes, stylesFor, type Hue, type Scale } from '@/theme';
import { Icon, type GlyphName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: GlyphName;
  /** In place of an icon: initials, or a block's number. */
  text?: ReactNode;
  hue?: Hue;
  size?: Scale;
  ground?: 'tint' | 'white' | 'solid';
}

export function IconCircle({
  icon,
  text,
  hue = 'blue',
  size = 'md',
  ground = 'tint',
}: Props): ReactElement {
  const solid = ground === 'solid';

  return (
    <View aria-hidden style={[circles[size], grounds[ground][hue]]}>
      {icon ? (
        <Icon name={icon} size={size} tone={solid ? 'inverse' : hue} />
      ) : (
        <Text
          variant={size === 'xs' ? 'badge' : 'initials'}
          color={solid ? colors.inverse : hues[hue].edge}
          allowFontScaling={false}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const circles = stylesFor(sizes.circle, circle);

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/theme';
import { Caption } from '../Caption';
import type { GlyphName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text, type Tone } from '../Text';
import { styles } from './styles';

// A longer title needs the row's width, and sends what trails it to a line of its own.
const shortTitle = 20;

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: GlyphName;
  hue?: Hue;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** After the text, such as a pill. It moves under the text where the two do not fit. */
  trailing?: ReactNode;
  tone?: Tone;
  bold?: boolean;
}

export function RowContent({
  title,
  detail,
  icon,
  hue,
  leading,
  trailing,
  tone,
  bold,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconCircle icon={icon} hue={hue} /> : leading}
      <View style={styles.middle}>
        <View style={[styles.texts, !!detail && title.length <= shortTitle && styles.wrapping]}>
          <Text variant={bold ? 'strong' : 'medium'} tone={tone}>
            {title}
          </Text>
          <Caption>{detail}</Caption>
        </View>
        {trailing}
      </View>
    </>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sizes, type Scale } from '@/theme';
import glyphs from '../../../assets/glyphs.json';
import { toneColor, type Tone } from './Text';

/** To add one, name it in dev/assets/iconList.ts and run `npm run assets`. */
export type GlyphName = keyof typeof glyphs;

interface Props {
  name: GlyphName;
  size?: Scale;
  tone?: Tone;
  color?: string;
}

/** Screen readers skip an icon, so the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 'md',
  tone = 'default',
  color,
}: Props): ReactElement {
  const side = sizes.icon[size];
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={glyphs[name]} fill={color ?? toneColor(tone)} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});

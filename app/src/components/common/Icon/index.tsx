import { memo, type ReactElement } from 'react';
import { sizes, type Scale } from '@/theme';
import glyphs from '../../../../assets/glyphs.json';
import { toneColor, type Tone } from '../Text';
import { Outline } from './Outline';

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
  return <Outline path={glyphs[name]} side={sizes.icon[size]} color={color ?? toneColor(tone)} />;
});

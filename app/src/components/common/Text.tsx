import { mapValues } from 'es-toolkit/object/mapValues';
import { Children, createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, fonts, hues, stylesFor, textStyles, type Hue, type TextVariant } from '@/theme';
import { Announcement } from './Announcement';

export type Tone = 'default' | 'muted' | 'inverse' | Hue;

const toneColors: Record<Tone, string> = {
  ...mapValues(hues, ({ fill }) => fill),
  default: colors.text,
  muted: colors.muted,
  inverse: colors.inverse,
};

export const toneColor = (tone: Tone): string => toneColors[tone];

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour that no tone gives, such as a hue's `edge` on its tint. */
  color?: string;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** What a phone says for an alert or a live text, if not the text itself. */
  announcement?: string;
}

const InsideText = createContext(false);

/** Text inside other text keeps the outer size and colour unless it names its own. */
export function Text({
  variant,
  tone,
  color,
  bold,
  align,
  grow,
  heading,
  announcement,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const nested = use(InsideText);

  const text = (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        !nested && styles.outermost,
        variant ? styles[variant] : !nested && styles.body,
        bold && styles.bold,
        align && styles[align],
        grow && styles.grow,
        color ? { color } : tone && inks[tone],
        style,
      ]}
    >
      {typeof children === 'string' ? children : <InsideText value>{children}</InsideText>}
    </NativeText>
  );
  const isAlert = rest.role === 'alert';
  if (!isAlert && (rest['aria-live'] ?? 'off') === 'off') return text;

  const words = Children.toArray(children).filter((child) => typeof child !== 'object');
  return (
    <>
      {text}
      <Announcement text={announcement ?? words.join('')} changesOnly={!isAlert} />
    </>
  );
}

/** The heading of a card or a sheet. */
export const Title = (props: Props): ReactElement => (
  <Text variant="title" heading={2} {...props} />
);

const styles = StyleSheet.create({
  ...textStyles,
  outermost: { color: colors.text, flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // Without the minimum width, a browser lets a long word push its row off the screen.
  grow: { flex: 1, minWidth: 0 },
});

const inks = stylesFor(toneColors, (color) => ({ color }));

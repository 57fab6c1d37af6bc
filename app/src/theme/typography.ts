import { Platform, type TextStyle } from 'react-native';

export const fontFiles = {
  Fredoka_600SemiBold: require('../../assets/fonts/Fredoka_600SemiBold.ttf'),
  Nunito_400Regular: require('../../assets/fonts/Nunito_400Regular.ttf'),
  Nunito_600SemiBold: require('../../assets/fonts/Nunito_600SemiBold.ttf'),
  Nunito_800ExtraBold: require('../../assets/fonts/Nunito_800ExtraBold.ttf'),
};

/** Only a plan's notes use italics, so the first screen does not wait for these. */
export const italicFontFiles = {
  Nunito_400Regular_Italic: require('../../assets/fonts/Nunito_400Regular_Italic.ttf'),
  Nunito_800ExtraBold_Italic: require('../../assets/fonts/Nunito_800ExtraBold_Italic.ttf'),
};

type FontName = keyof typeof fontFiles | keyof typeof italicFontFiles;

// A browser would otherwise draw letters that the fonts lack in a serif.
function family(name: FontName, ...fallbacks: FontName[]): string {
  return Platform.OS === 'web' ? [name, ...fallbacks, 'system-ui', 'sans-serif'].join(', ') : name;
}

export const fonts = {
  heading: family('Fredoka_600SemiBold', 'Nunito_800ExtraBold'),
  regular: family('Nunito_400Regular'),
  medium: family('Nunito_600SemiBold'),
  bold: family('Nunito_800ExtraBold'),
  /** For keys and codes, which are read one character at a time. */
  fixedWidth: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, monospace',
  }),
  italic: family('Nunito_400Regular_Italic'),
  boldItalic: family('Nunito_800ExtraBold_Italic'),
};

const capitals = { fontFamily: fonts.bold, textTransform: 'uppercase' } as const;

export const textStyles = {
  brand: { fontFamily: fonts.heading, fontSize: 42, lineHeight: 50 },
  display: { fontFamily: fonts.heading, fontSize: 27, lineHeight: 33 },
  title: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 22 },
  huge: { fontFamily: fonts.regular, fontSize: 48, lineHeight: 60 },
  large: { fontFamily: fonts.regular, fontSize: 28, lineHeight: 36 },
  subtitle: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 28 },
  initials: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 18 },
  lead: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  code: { fontFamily: fonts.fixedWidth, fontWeight: '700', fontSize: 15, lineHeight: 22 },
  codeInput: { fontFamily: fonts.fixedWidth, fontWeight: '700', fontSize: 22, letterSpacing: 2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  medium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: { ...capitals, fontSize: 12, lineHeight: 16, letterSpacing: 0.6 },
  button: { ...capitals, fontSize: 15, lineHeight: 20, letterSpacing: 1 },
  buttonCompact: { ...capitals, fontSize: 13, lineHeight: 18, letterSpacing: 0.8 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

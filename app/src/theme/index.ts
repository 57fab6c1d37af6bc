export { blockHue, colors, darkColors, gradients, hues, personHue, type Hue } from './colors';
export { layout, radii, shadows, sizes, spacing, type Scale, type Space } from './metrics';
export { cssMotion, motion } from './motion';
export { centred, circle, gaps, grounds, row } from './shapes';
export { fonts, italicFontFiles, textStyles, type TextVariant } from './typography';
export { stylesFor } from './stylesFor';

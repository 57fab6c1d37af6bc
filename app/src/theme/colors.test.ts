import { blockHue, colors, darkColors, hues } from './colors';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test('every text colour is readable on its ground', () => {
  const pairs = [
    ...Object.values(hues).flatMap(({ fill, edge, tint }) => [
      [colors.inverse, fill],
      [fill, colors.page],
      [edge, tint],
      [colors.muted, tint],
    ]),
    ...[0, 1, 2, 3, 4, 5, 6].map((block) => [hues[blockHue(block)].bright, darkColors.surface]),
    [darkColors.muted, darkColors.surface],
    [colors.mainText, hues.green.bright],
    [hues.blue.bright, colors.text],
  ];

  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});

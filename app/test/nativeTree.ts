import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

// Jest draws anything. These are what a phone refuses, or draws otherwise than a browser.
const webOnlyStyles =
  /^(grid|transition|animation|touchAction|visibility|whiteSpace|wordBreak|overflow[XYW]|fieldSizing)/;
const keywords: Record<string, unknown[]> = {
  position: ['absolute', 'relative', 'static'],
  display: ['none', 'flex', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  cursor: ['auto', 'pointer'],
};
const cssLength = /^(calc\(|[\d.]+(px|r?em|d?v[wh]|ch)$|(fit|min|max)-content)/;

function styleFaults({ props }: any): string[] {
  return Object.entries(StyleSheet.flatten([props.style, props.contentContainerStyle]))
    .filter(
      ([name, value]) =>
        value !== undefined &&
        (webOnlyStyles.test(name) ||
          cssLength.test(String(value)) ||
          keywords[name]?.includes(value) === false),
    )
    .map(([name, value]) => `${name}: ${value} is for browsers`);
}

function faultsOf(node: any, above: any[]): string[] {
  if (typeof node === 'string')
    return above.at(-1).type === 'Text' ? [] : [`"${node}" stands outside a Text`];

  const eatsFirstTap = ({ type, props }: any) =>
    type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled';
  return [
    ...styleFaults(node),
    ...(/^[a-z]/.test(node.type) ? [`<${node.type}> is for browsers`] : []),
    ...(node.type === 'TextInput' && above.some(eatsFirstTap)
      ? [`A tap beside "${node.props['aria-label']}" only closes the keyboard`]
      : []),
    ...(node.children ?? []).flatMap((child: any) => faultsOf(child, [...above, node])),
  ];
}

/** What would go wrong on a phone with all that is now drawn. */
export const nativeFaults = () => [screen.toJSON()].flat().flatMap((node) => faultsOf(node, []));

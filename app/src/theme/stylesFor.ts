import { mapValues } from 'es-toolkit/object/mapValues';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** A style for each value. The web compiles these once, but an inline style at every render. */
export const stylesFor = <Key extends string, Value, Style extends ViewStyle | TextStyle>(
  values: Record<Key, Value>,
  styleOf: (value: Value) => Style,
): Record<Key, Style> => StyleSheet.create(mapValues(values, (value) => styleOf(value)));

import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  times: { minWidth: sizes.chip },
  // Pills stand beside the texts where they fit, but always under them next to a button.
  textsBeside: { flexGrow: 1, flexShrink: 1 },
  textsAbove: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});

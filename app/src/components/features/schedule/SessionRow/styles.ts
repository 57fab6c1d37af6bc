import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  times: { minWidth: sizes.chip },
  // A lone pill stands beside the texts where it fits, but always under them next to a button.
  textsBeside: { flexGrow: 1, flexShrink: 1 },
  textsAbove: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});

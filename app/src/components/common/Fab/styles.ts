import { StyleSheet } from 'react-native';
import { hues, radii, shadows, sizes } from '@/theme';

export const styles = StyleSheet.create({
  edge: {
    width: sizes.fab,
    height: sizes.fab + sizes.edge,
    borderRadius: radii.round,
    backgroundColor: hues.blue.edge,
    ...shadows.raised,
  },
  face: {
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: hues.blue.fill,
  },
});

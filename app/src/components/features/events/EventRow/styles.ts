import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

// The shape of a session's card, so that the board's rows stay level.
export const styles = StyleSheet.create({
  onBoard: { borderRadius: radii.md },
  place: { minHeight: sizes.pill },
});

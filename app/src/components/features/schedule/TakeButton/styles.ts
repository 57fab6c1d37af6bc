import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  // "Needs connection" wraps under the button and leaves the row its width.
  inRow: { maxWidth: 2 * sizes.chip },
});

import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

// react-native-web puts modals at 9999.
const aboveModals = 10_000;

export const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: aboveModals,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});

import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  count: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radii.sm },
});

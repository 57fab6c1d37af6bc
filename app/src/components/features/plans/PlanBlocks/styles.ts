import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  texts: { minHeight: sizes.circle.sm },
});

import { StyleSheet } from 'react-native';
import { spacing, textStyles } from '@/theme';

export const styles = StyleSheet.create({
  code: { ...textStyles.codeInput, textAlign: 'center' },
  toggle: { alignSelf: 'center', marginBottom: -spacing.sm },
});

import { StyleSheet } from 'react-native';
import { layout, spacing } from '@/theme';

export const styles = StyleSheet.create({
  blank: { flexGrow: 1, padding: spacing.lg },
  texts: { width: '100%', maxWidth: layout.dialog },
});

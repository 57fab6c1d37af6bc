import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  notice: { padding: spacing.list, borderRadius: radii.sm },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.list },
});

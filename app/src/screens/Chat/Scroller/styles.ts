import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** Within this distance of the end, the list follows new messages. */
export const endZone = spacing.xxl;

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.list },
});

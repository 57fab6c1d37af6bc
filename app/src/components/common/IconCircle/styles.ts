import { StyleSheet } from 'react-native';
import { radii } from '@/theme';

export const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});

import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme';

export const styles = StyleSheet.create({
  line: { height: sizes.hairline, backgroundColor: colors.border },
});

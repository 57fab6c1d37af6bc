import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/theme';

export function Divider(): ReactElement {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: sizes.hairline, backgroundColor: colors.border },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

export function Divider(): ReactElement {
  return <View style={styles.line} />;
}

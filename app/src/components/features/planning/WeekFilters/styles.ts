import { StyleSheet } from 'react-native';
import { layout } from '@/theme';

export const styles = StyleSheet.create({
  inHeaderRow: { flexGrow: 1, maxWidth: layout.board.filters },
});

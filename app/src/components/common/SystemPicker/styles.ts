import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

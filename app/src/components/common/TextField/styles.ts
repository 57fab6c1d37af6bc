import { StyleSheet } from 'react-native';
import { colors, sizes, spacing, textStyles } from '@/theme';

export const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.list,
    color: colors.text,
    // The box round it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.field * 2, maxHeight: sizes.field * 4, textAlignVertical: 'top' },
  button: { marginRight: -spacing.list, marginLeft: -spacing.sm },
});

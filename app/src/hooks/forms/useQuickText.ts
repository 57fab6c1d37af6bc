import type { Ref } from 'react';
import type { TextInput } from 'react-native';

export interface QuickText {
  ref?: Ref<TextInput>;
  value?: string;
  defaultValue?: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

/** The props of a field whose letters do not wait for the form. A phone's never do. */
export const useQuickText = (value: string, onChangeText: (text: string) => void): QuickText => ({
  value,
  onChangeText,
});

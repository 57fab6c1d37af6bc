import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { styles } from './styles';

/** Fills the window above the keyboard. Edge to edge, Android needs the padding just as iOS does. */
export function KeyboardSafe({ style, ...rest }: ViewProps): ReactElement {
  return <KeyboardAvoidingView {...rest} behavior="padding" style={[styles.fill, style]} />;
}

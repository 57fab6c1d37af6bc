import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardTop } from '@/hooks/layout/useKeyboardTop';

/**
 * Fills the window above the keyboard. Edge to edge, Android needs the padding just as iOS does.
 * KeyboardAvoidingView would miss a keyboard that is already up when it mounts.
 */
export function KeyboardSafe({ style, ...rest }: ViewProps): ReactElement {
  const [bottom, setBottom] = useState(0);
  const covered = Math.max(0, bottom - (useKeyboardTop() ?? bottom));

  return (
    <View
      {...rest}
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={[styles.fill, style, { paddingBottom: covered }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

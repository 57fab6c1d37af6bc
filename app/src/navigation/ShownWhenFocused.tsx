import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser other screens lie behind the open one, where the keyboard would still reach them. */
export function ShownWhenFocused({ children }: { children: ReactNode }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, behind && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  // Unlike `display` and `visibility`, this keeps styles, layout and scroll position for the way back.
  behind: { contentVisibility: 'hidden' } as ViewStyle,
});

// In a browser, the tabs get these in place of react-native-screens. Their own fallback switches
// `pointerEvents`, which restyles a whole tab, and ShownWhenFocused puts it out of reach anyway.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Screen({ style, children }: ViewProps): ReactElement {
  return <View style={style}>{children}</View>;
}

export const ScreenContainer = (props: ViewProps): ReactElement => <Screen {...props} />;

export const screensEnabled = (): boolean => true;

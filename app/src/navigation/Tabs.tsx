import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { shownTabs } from './registry/tabs';
import { screenComponents } from './screenComponents';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

/** In a browser the other tabs lie behind the open one, where the keyboard would still reach them. */
function ShownWhenFocused({ children }: { children: ReactNode }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, behind && styles.behind]}>{children}</View>;
}

export function Tabs(): ReactElement {
  const wide = useWideLayout();

  return (
    <Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ShownWhenFocused>
          <CrashGuard>{children}</CrashGuard>
        </ShownWhenFocused>
      )}
      tabBar={(props) => !wide && <TabBar {...props} />}
    >
      {shownTabs.map(({ name }) => (
        <Screen key={name} name={name} component={screenComponents[name]} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  // Unlike `display: none`, this keeps a list's size and scroll position.
  behind: { visibility: 'hidden' } as ViewStyle,
});

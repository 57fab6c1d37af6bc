import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { shownTabs } from './registry/tabs';
import { screenComponents } from './screenComponents';
import { ShownWhenFocused } from './ShownWhenFocused';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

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

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useDeferredValue } from 'react';
import { Platform } from 'react-native';
import { usePreloaded } from '@/components/common/deferred';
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
  // Planning is the usual next step and slow to draw, so it is drawn when nothing else is to be done.
  const idle = useDeferredValue(usePreloaded(), false);

  return (
    <Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !idle || route.name !== 'Planning',
      })}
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

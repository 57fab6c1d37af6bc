// The barrel runs a component only at its first use, too late to have its chunk preloaded.
import '@/components/common/MonthDays';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { preloadDeferred } from '@/components/common/deferred';
import { Loaded } from '@/components/features/frame';
import { ConfirmHost } from '@/components/features/frame/ConfirmHost';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { ToastHost } from '@/components/features/frame/ToastHost';
import { timing } from '@/config/timing';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { useFeedback } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { serverAddress } from '@/store/server';
import { currentUser, identification, useSignIn } from '@/store/signIn';
import { colors, hues } from '@/theme';
import { dotted } from '@/utils/dotted';
import { linkingFor, takeWaitingLink } from './linking';
import { currentPlace } from './places';
import { navigationRef } from './ref';
import { screenForEachRecord } from './router';
import { type Audience, stackScreensOf } from './routes';
import { PushHost, screenComponents } from './screenComponents';
import { ShownWhenFocused } from './ShownWhenFocused';
import { SideRail } from './SideRail';
import { Tabs } from './Tabs';
import type { RootParams, ScreenName } from './types';

const { Navigator, Screen } = createNativeStackNavigator<RootParams>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: hues.blue.fill,
    background: colors.page,
    text: colors.text,
  },
};

const screenOptions = {
  headerShown: false,
  // A browser would otherwise drop the covered screen's layout, and redo it on the way back.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function viewer(): Audience {
  const me = currentUser();
  if (!me) return 'signedOut';
  return me.role === 'admin' ? 'admin' : 'member';
}

const routeNamesOf = (audience: Audience): (keyof RootParams)[] =>
  audience === 'signedOut' ? stackScreensOf(audience) : ['Tabs', ...stackScreensOf(audience)];

const linking = linkingFor(() => routeNamesOf(viewer()));

function AfterFirstScreen(): ReactElement | false {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setDue(true);
      void preloadDeferred();
    }, timing.beforePreload);
    return () => clearTimeout(timer);
  }, []);
  return due && <PushHost />;
}

function Screens(): ReactElement {
  const { t } = useTranslation();
  const audience = useSignIn(viewer);
  const signedIn = audience !== 'signedOut';
  const lastUserId = useLastKnown(useSignIn(({ me }) => me?.id));
  const wide = useWideLayout();
  const fullScreen = useFeedback((state) => state.fullScreen);

  useEffect(() => {
    const link = navigationRef.isReady() && takeWaitingLink(routeNamesOf(audience));
    if (link) navigationRef.resetRoot(link);
  }, [audience]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (_, route) =>
          dotted(route && t(`titles.${route.name as ScreenName}`), t('common.appName')),
      }}
    >
      <Navigator
        initialRouteName={serverAddress() ? undefined : 'ServerAddress'}
        UNSTABLE_router={screenForEachRecord}
        screenOptions={screenOptions}
        screenLayout={({ children, navigation }) => (
          <ShownWhenFocused>
            <CrashGuard onRestart={() => navigation.canGoBack() && navigation.goBack()}>
              {children}
            </CrashGuard>
          </ShownWhenFocused>
        )}
        layout={({
          children,
          state: {
            routes: [first, ...above],
          },
        }) => (
          <View style={styles.besideRail}>
            {wide && !fullScreen && first?.name === 'Tabs' && (
              <SideRail place={currentPlace(first, above)} />
            )}
            <View style={styles.fill}>{children}</View>
          </View>
        )}
      >
        {routeNamesOf(audience).map((name) => (
          <Screen
            key={name}
            name={name}
            component={name === 'Tabs' ? Tabs : screenComponents[name]}
            // Set-up is open to anyone. It stays through a sign-out, and ends with a sign-in.
            navigationKey={lastUserId}
          />
        ))}
      </Navigator>
      {signedIn && <AfterFirstScreen />}
      <ConfirmHost />
      <ToastHost />
    </NavigationContainer>
  );
}

function Identifying(): ReactElement {
  return (
    <View role="main" style={styles.centred}>
      <Loaded query={useResource(identification)} spinner>
        {() => null}
      </Loaded>
    </View>
  );
}

export function Navigation(): ReactElement {
  return useSignIn((state) => state.identifying) ? <Identifying /> : <Screens />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  besideRail: { flex: 1, flexDirection: 'row' },
  centred: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

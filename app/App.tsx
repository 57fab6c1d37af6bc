import '@/i18n';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { Navigation } from '@/navigation';
import { watchConnectivity } from '@/services/connectivity';
import { fontsLoaded } from '@/services/fonts';
import { restoreSignIn } from '@/store/signIn';

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // With unreadable storage, the app still starts.
    void Promise.allSettled([restoreSignIn(), fontsLoaded]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    return watchConnectivity();
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <CrashGuard>{ready && <Navigation />}</CrashGuard>
    </SafeAreaProvider>
  );
}

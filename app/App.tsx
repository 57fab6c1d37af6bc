import '@/i18n';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { Navigation } from '@/navigation';
import { watchConnectivity } from '@/services/connectivity';
import { restoreSignIn } from '@/store/signIn';
import { fontFiles } from '@/theme';

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Without its fonts, or with unreadable storage, the app still starts.
    void Promise.allSettled([restoreSignIn(), loadFonts(fontFiles)]).then(() => setReady(true));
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

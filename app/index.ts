// First, so that the fonts load while the rest starts.
import '@/services/fonts';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { subscribeStores } from '@/store/subscriptions';
import { App } from './App';

void preventAutoHideAsync();
subscribeStores();
registerRootComponent(App);

import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '@/services/connectivity';

export const useOnline = (): boolean => useSyncExternalStore(onConnectivityChange, isOnline);

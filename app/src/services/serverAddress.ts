import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const key = 'inhopp.server';
const given =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : null);

let address: string | null = given;

/** True in a phone app that was built without an address. */
export const asksForServer = !given;
export const serverAddress = (): string | null => address;

export async function restoreServerAddress(): Promise<void> {
  address = given ?? (await AsyncStorage.getItem(key));
}

export async function saveServerAddress(origin: string): Promise<void> {
  await AsyncStorage.setItem(key, origin);
  address = origin;
}

/** The origin of a typed host name or a pasted link. HTTPS unless it says otherwise. */
export function originOf(typed: string): string | undefined {
  const match = /^(https?:\/\/)?([^\s/?#@]*[^\s/?#@:])(?:[/?#]\S*)?$/.exec(
    typed.trim().toLowerCase(),
  );
  return match ? `${match[1] ?? 'https://'}${match[2]}` : undefined;
}

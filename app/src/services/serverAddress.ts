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

const privateAddress = /^(10\.\d+|127\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+(:\d+)?$/;
const localName = /^[a-z][\w-]*(\.local)?(:\d+)?$/;

/** The origin of a typed host name or a pasted link. Plain HTTP never leaves the local network. */
export function originOf(typed: string): string | undefined {
  const [, scheme = 'http', host] =
    /^(?:(https?):\/\/)?([^\s/?#@]*[^\s/?#@:])(?:[/?#]\S*)?$/.exec(typed.trim().toLowerCase()) ??
    [];
  if (!host) return undefined;
  return `${privateAddress.test(host) || localName.test(host) ? scheme : 'https'}://${host}`;
}

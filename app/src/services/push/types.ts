import type { androidChannels } from '@inhopp/contract/pushSwitches';
import type { Push, PushSubject } from '@inhopp/contract/notifications';

/** Returns a function that stops listening. */
type Listen<Value> = (handler: (value: Value) => void) => () => void;

/** How pushes reach this app. */
export interface PushGateway {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Pushes that arrive while the app is open, each once. */
  onReceive: Listen<Push>;
}

export type PushPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export type ChannelNames = Record<(typeof androidChannels)[number], string>;

/** The notifications that the phone or browser shows outside the app. */
export interface SystemTray {
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<unknown>;
  /** The tap that started the app comes first. */
  onTap: Listen<PushSubject>;
  /** Takes down what is shown, and receives no more. */
  clear: () => void;
  /** A browser has none of this. */
  phone?: {
    nameChannels: (names: ChannelNames) => Promise<unknown>;
    /** Rejects in a build that has no push service. */
    token: () => Promise<string>;
    onNewToken: Listen<string>;
    onArrival: Listen<Push>;
    openSettings: () => Promise<void>;
  };
}

import type { Device, Push, PushSubject } from '@inhopp/contract/notifications';
import type { androidChannels } from '@inhopp/contract/pushSwitches';

/** Returns a function that stops listening. */
type Listen<Value> = (handler: (value: Value) => void) => () => void;

/** Where the server sends this device's pushes. */
export type PushAddress = Omit<Device, 'platform'>;

/** How pushes reach this app. */
export interface PushGateway {
  register: (token: string, keys?: Device['keys']) => Promise<void>;
  unregister: () => Promise<void>;
  /** Pushes that arrive while the app is open, each once. */
  onReceive: Listen<Push>;
}

/** An iPhone's browser can be asked only once the app is on the Home Screen. */
export type PushPermission = 'granted' | 'unasked' | 'denied' | 'needsHomeScreen' | 'unsupported';

export type ChannelNames = Record<(typeof androidChannels)[number], string>;

/** The notifications that the phone or browser shows outside the app. */
export interface SystemTray {
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<unknown>;
  /** The tap that started the app, or came before the sign-in, comes first. */
  onTap: Listen<PushSubject>;
  /** Puts a number on the app's icon, where there is one. */
  showCount: (unread: number) => void;
  dismiss: (matches: (shown: Pick<Push, 'id' | 'subject'>) => boolean) => void;
  /** Takes down what is shown, and receives no more. */
  clear: () => void;
  phone?: {
    nameChannels: (names: ChannelNames) => Promise<unknown>;
    /** Rejects in a build that has no push service. */
    token: () => Promise<string>;
    onNewToken: Listen<string>;
    onArrival: Listen<Push>;
    openSettings: () => Promise<void>;
  };
  /** Without Web Push, a browser's tab that is out of view still has its socket. */
  showFromTab?: (push: Push) => void;
  /** Only in a browser that has Web Push. */
  webPush?: {
    /** Resolves once the service worker is installed, which may be never. */
    ready: Promise<unknown>;
    /** Gives the subscription that there is, unless `renew` asks for a new one. */
    subscribe: (serverKey: string, renew: boolean) => Promise<PushAddress>;
  };
}

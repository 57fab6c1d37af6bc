import type { Settings } from '../../settings';
import { StartupError } from '../startupError';
import { apnsSettings, createApnsSender } from './apns';
import { createFcmSender, fcmSettings } from './fcm';
import type { PushSender } from './sender';
import type { WebPushSender } from './webPush';

/** Null for a platform whose keys the operator has not set. */
type PhoneSenders = Record<'ios' | 'android', PushSender | null>;

export type PushSenders = PhoneSenders & { web: WebPushSender | null };

function allOrNone<Name extends keyof Settings>(
  settings: Settings,
  names: readonly Name[],
): Record<Name, string> | null {
  const given = names.find((name) => settings[name]);
  if (!given) return null;
  const missing = names.filter((name) => !settings[name]);
  if (missing.length > 0) throw new StartupError(`${given} also needs ${missing.join(', ')}`);
  return settings as Record<Name, string>;
}

/** Checks the keys, and contacts nobody. */
export function createPhoneSenders(settings: Settings): PhoneSenders {
  const apns = allOrNone(settings, apnsSettings);
  const fcm = allOrNone(settings, fcmSettings);
  return { ios: apns && createApnsSender(apns), android: fcm && createFcmSender(fcm) };
}

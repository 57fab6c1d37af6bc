import { AccessibilityInfo } from 'react-native';

const repeatMs = 1_000;
let last = { text: '', at: 0 };

/** Has the screen reader say a text, after what it is saying now. */
export function announce(text: string): void {
  // Screens under the visible one are mounted too, and would each say it.
  if (text === last.text && Math.abs(Date.now() - last.at) < repeatMs) return;
  last = { text, at: Date.now() };
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

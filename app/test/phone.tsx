import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardSafe } from '@/components/common/KeyboardSafe';
import { showLanguage } from '@/i18n';

const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 47, right: 0, bottom: 34, left: 0 };

/** Draws a component on a phone that has a notch and a home bar, with the keyboard closed. */
export async function renderOnPhone(element, language = 'en') {
  showLanguage(language);
  DeviceEventEmitter.emit('keyboardDidHide', {});
  render(<SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>);
  await act(async () => {});
}

/** Gives every screen and sheet the size of the window. */
export function layOut() {
  for (const { children } of screen.UNSAFE_getAllByType(KeyboardSafe))
    fireEvent(children[0], 'layout', { nativeEvent: { layout: frame } });
}

export async function openKeyboard(height) {
  layOut();
  const endCoordinates = { screenX: 0, screenY: frame.height - height, width: frame.width, height };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

/** The room that the views round a button keep free for the system at the bottom. */
export function roomUnder(name) {
  let room = 0;
  for (let view = screen.getByRole('button', { name }).parent; view; view = view.parent) {
    if (typeof view.type === 'string')
      room += StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0;
  }
  return room;
}

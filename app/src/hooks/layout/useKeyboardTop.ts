import { Keyboard, type KeyboardEvent } from 'react-native';
import { create } from 'zustand';

/**
 * How far down the window the keyboard begins, or nothing while it is closed. All share one
 * listener, so that a sheet or screen also knows of a keyboard that came up before it did.
 */
export const useKeyboardTop = create<number | undefined>((set, get) => {
  function moveTo(top: number | undefined, event: KeyboardEvent): void {
    if (top === get()) return;
    Keyboard.scheduleLayoutAnimation(event);
    set(top);
  }

  // Only iOS tells in advance.
  for (const moment of ['Will', 'Did'] as const) {
    Keyboard.addListener(`keyboard${moment}Hide`, (event) => moveTo(undefined, event));
    Keyboard.addListener(`keyboard${moment}Show`, (event) =>
      // With cross-fade transitions turned on, iOS may say 0.
      moveTo(event.endCoordinates.screenY || undefined, event),
    );
  }
  return undefined;
});

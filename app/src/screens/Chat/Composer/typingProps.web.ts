import type { TextInputProps } from 'react-native';

/** With a mouse, Enter sends and Shift+Enter starts a new line. */
export function typingProps(text: string, send: () => void): TextInputProps & { rows: number } {
  return {
    // For browsers that cannot size a field by its content.
    rows: text.split('\n').length,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      if (window.matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface TypedValue {
  input: TextInputProps;
  typing: boolean;
  /** The user left text behind that is no value. */
  unreadable: boolean;
}

/**
 * Lets a date or time be typed. The form hears of it as soon as `read` understands the text.
 * Text that is left unreadable gives the form '', so that it never saves a value that is not shown.
 */
export function useTypedValue(
  value: string,
  onChange: (value: string) => void,
  read: (text: string) => string,
): TypedValue {
  const [draft, setDraft] = useState<{ text: string; value: string }>();
  const [typing, setTyping] = useState(false);
  // A value set from elsewhere replaces what was typed.
  const text = draft?.value === value ? draft.text : value;

  function onChangeText(typed: string): void {
    const next = read(typed) || value;
    setDraft({ text: typed, value: next });
    if (next !== value) onChange(next);
  }

  function onBlur(): void {
    const next = read(text);
    setTyping(false);
    setDraft(next ? undefined : { text, value: next });
    if (next !== value) onChange(next);
  }

  return {
    input: {
      value: text,
      autoComplete: 'off',
      onChangeText,
      onBlur,
      onFocus: () => setTyping(true),
    },
    typing,
    unreadable: !typing && text !== '' && !read(text),
  };
}

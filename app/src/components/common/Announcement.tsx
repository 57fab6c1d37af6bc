import { useEffect, useRef } from 'react';
import { announce } from '@/services/announce';

interface Props {
  text: string;
  /** The first text is not spoken. */
  changesOnly?: boolean;
}

/** Speaks a text on phones, where `role="alert"` and `aria-live` do not. It draws nothing. */
export function Announcement({ text, changesOnly }: Props): null {
  const spoken = useRef(changesOnly ? text : '');
  useEffect(() => {
    if (text && text !== spoken.current) announce(text);
    spoken.current = text;
  }, [text]);
  return null;
}

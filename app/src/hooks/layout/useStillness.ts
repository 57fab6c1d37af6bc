import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { timing } from '@/config/timing';
import { useScreenFocused } from '@/hooks/navigation/useScreenFocused';
import { spacing } from '@/theme';

interface Position {
  inWindow: number;
  inContent: number;
}

function positionOf(view: View | null): Position {
  const inWindow = view?.getBoundingClientRect().top ?? 0;
  let inContent = inWindow;
  for (let parent = view?.parentElement; parent; parent = parent.parentElement)
    inContent += parent.scrollTop;
  return { inWindow, inContent };
}

// The user's own scrolling changes only the first, and a list that holds its place only the second.
const hasMoved = (from: Position, to: Position): boolean =>
  Math.abs(to.inWindow - from.inWindow) > spacing.sm &&
  Math.abs(to.inContent - from.inContent) > spacing.sm;

interface Stillness {
  /** The view has stood in one place, for one subject, for long enough to be aimed at. */
  still: boolean;
  /** Measures again, for a press that comes between two checks. */
  isStillNow: () => boolean;
}

/** No layout event tells a view that its ancestors have moved, so its position is polled. */
export function useStillness(view: RefObject<View | null>, subject: string): Stillness {
  const focused = useScreenFocused();
  const [stillFor, setStillFor] = useState<string>();
  const check = useRef((): boolean => false);

  useEffect(() => {
    if (!focused) return;
    let position = positionOf(view.current);
    let timer = setTimeout(() => setStillFor(subject), timing.aim);

    check.current = () => {
      const before = position;
      position = positionOf(view.current);
      if (!hasMoved(before, position)) return true;
      setStillFor(undefined);
      clearTimeout(timer);
      timer = setTimeout(() => setStillFor(subject), timing.aim);
      return false;
    };
    const polling = setInterval(check.current, timing.positionCheck);
    return () => {
      clearInterval(polling);
      clearTimeout(timer);
      setStillFor(undefined);
    };
  }, [view, subject, focused]);

  return { still: stillFor === subject, isStillNow: () => check.current() };
}

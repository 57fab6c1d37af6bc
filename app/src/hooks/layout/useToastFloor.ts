import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';
import { useScreenFocus } from '@/hooks/navigation/useScreenFocused';
import { withoutId } from '@/utils/lists';
import { stopAll } from '@/utils/signal';

type Surface = 'page' | 'sheet';

/** A toast of three lines, with its margins. */
export const roomForToast = 112;

interface Floor {
  id: string;
  surface: Surface;
  /** From the top of the window. */
  y: number | undefined;
}

const useFloors = create<{ floors: Floor[] }>(() => ({ floors: [] }));

const changeFloors = (change: (floors: Floor[]) => Floor[]): void =>
  useFloors.setState(({ floors }) => ({ floors: change(floors) }));

/** The line that a toast stands on: that of the top sheet, or else of the page in front. */
export const useToastFloor = (): number | undefined =>
  useFloors(
    ({ floors }) => (floors.findLast(({ surface }) => surface === 'sheet') ?? floors.at(-1))?.y,
  );

/** Returns what a page or sheet calls with the line where a toast hides none of its frame. */
export function useSetToastFloor(surface: Surface): (y: number) => void {
  const id = useId();
  const latest = useRef<number>(undefined);
  const { isFocused, onChange } = useScreenFocus();

  useEffect(() => {
    const remove = (): void => changeFloors((floors) => withoutId(floors, id));
    const add = (): void =>
      changeFloors((floors) => [...withoutId(floors, id), { id, surface, y: latest.current }]);
    const follow = (): void => (isFocused() ? add() : remove());
    follow();
    return stopAll(onChange(follow), remove);
  }, [id, surface, isFocused, onChange]);

  return useCallback(
    (y) => {
      // A browser gives a covered screen no size.
      if (y <= 0) return;
      latest.current = y;
      changeFloors((floors) => floors.map((floor) => (floor.id === id ? { ...floor, y } : floor)));
    },
    [id],
  );
}

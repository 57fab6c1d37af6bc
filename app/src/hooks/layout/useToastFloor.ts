import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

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
export function useSetToastFloor(surface: Surface, inFront: boolean = true): (y: number) => void {
  const id = useId();
  const latest = useRef<number>(undefined);

  useEffect(() => {
    if (!inFront) return undefined;
    changeFloors((floors) => [...floors, { id, surface, y: latest.current }]);
    return () => changeFloors((floors) => floors.filter((floor) => floor.id !== id));
  }, [id, surface, inFront]);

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

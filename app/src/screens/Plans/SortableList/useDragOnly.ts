import { useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

type ListProps = Required<DraggableFlatListProps<string>>;
type DragValues = Parameters<ListProps['onAnimValInit']>[0];

/** Less than half of the lowest row. */
const restingDistance = 20;

/**
 * Lets only a drag reorder the list. Left to itself, the list starts a drag from the distances of
 * the last scroll, and goes on holding a row that was pressed and let go.
 */
class DragOnly {
  private values: DragValues | undefined;
  private beganOnHandle = false;
  private dragged = true;

  readonly onAnimValInit = (values: DragValues): void => {
    this.values = values;
  };

  /** Hears every touch before the handles do, and claims none. */
  readonly onTouchCapture = (): boolean => {
    this.beganOnHandle = false;
    return false;
  };

  start(drag: () => void): void {
    this.beganOnHandle = true;
    // The list is disabled while the last row falls into its place.
    if (!this.values?.disabled.get()) this.values?.touchTranslate.set(0);
    // It misses the end of a touch that is over within a frame, and would keep that row lifted.
    requestAnimationFrame(() =>
      requestAnimationFrame(() => this.values?.isTouchActiveNative.get() && drag()),
    );
  }

  /** The gap stays under a row that has not left it. */
  readonly onPlaceholderIndexChange = (): void => {
    if (!this.values) return;
    const { hoverAnim, activeIndexAnim, spacerIndexAnim } = this.values;
    if (Math.abs(hoverAnim.value) < restingDistance) spacerIndexAnim.set(activeIndexAnim.get());
  };

  readonly onRelease = (): void => {
    this.dragged = this.beganOnHandle && !!this.values?.touchTranslate.get();
  };

  /** Whether the row is to move. Otherwise the list lets go of it. */
  end(from: number, to: number): boolean {
    if (this.dragged && from !== to) return true;
    this.values?.activeIndexAnim.set(-1);
    return false;
  }
}

export const useDragOnly = (): DragOnly => useState(() => new DragOnly())[0];

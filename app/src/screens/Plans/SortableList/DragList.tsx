import { type ReactElement, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { type FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ListPart, ListParts } from './ListParts';
import { styles } from './styles';
import { useDragOnly } from './useDragOnly';

export interface SortableRow {
  id: string;
  /** Call as the row's handle is touched. */
  startDrag: () => void;
  dragged: boolean;
}

export interface SortableHandle {
  /** Scrolls a row to the top. Position -1 is the header. */
  reveal: (position: number) => void;
}

interface Props {
  ref: Ref<SortableHandle>;
  ids: string[];
  drawRow: (row: SortableRow) => ReactElement;
  onMove: (from: number, to: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** A shorter movement is a tap, or a scroll, which iOS starts at 10. */
const dragThreshold = Platform.OS === 'web' ? 10 : 20;

interface RowProps extends Omit<SortableRow, 'startDrag'>, Pick<Props, 'drawRow'> {
  drag: () => void;
  dragOnly: ReturnType<typeof useDragOnly>;
}

function DragRow({ drag, dragOnly, drawRow, ...row }: RowProps): ReactElement {
  const startDrag = useCallback(() => dragOnly.start(drag), [dragOnly, drag]);
  return <ListPart>{drawRow({ ...row, startDrag })}</ListPart>;
}

/** A short list whose rows can be dragged. All of it stays mounted, so no field loses its focus. */
export function DragList({ ref, ids, drawRow, onMove, header, footer }: Props): ReactElement {
  const list = useRef<FlatList<string>>(null);
  const dragOnly = useDragOnly();

  useImperativeHandle(ref, () => ({
    reveal: (index) =>
      index < 0
        ? list.current?.scrollToOffset({ offset: 0 })
        : list.current?.scrollToIndex({ index }),
  }));

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) => (
      <DragRow id={item} dragged={isActive} {...{ drag, dragOnly, drawRow }} />
    ),
    [dragOnly, drawRow],
  );

  return (
    <GestureHandlerRootView
      style={styles.fill}
      onStartShouldSetResponderCapture={dragOnly.onTouchCapture}
    >
      <ListParts>
        <DraggableFlatList
          ref={list}
          data={ids}
          keyExtractor={String}
          renderItem={renderItem}
          activationDistance={dragThreshold}
          onAnimValInit={dragOnly.onAnimValInit}
          onPlaceholderIndexChange={dragOnly.onPlaceholderIndexChange}
          onRelease={dragOnly.onRelease}
          onDragEnd={({ from, to }) => dragOnly.end(from, to) && onMove(from, to)}
          initialNumToRender={ids.length}
          keyboardShouldPersistTaps="handled"
          onScrollToIndexFailed={() => list.current?.scrollToEnd()}
          ListHeaderComponent={<ListPart>{header}</ListPart>}
          ListFooterComponent={footer}
          containerStyle={styles.fill}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        />
      </ListParts>
    </GestureHandlerRootView>
  );
}

import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { FlatList, type ViewToken } from 'react-native';
import type { ChatLine } from '@/store/chat/rules';
import { endZone, styles } from './styles';
import type { ScrollerHandle, ScrollerProps } from './types';

type Props = ScrollerProps & { ref: Ref<ScrollerHandle> };

const firstDrawn = 20;
const revealRetryMs = 50;
const holdPlace = { minIndexForVisible: 0 };
const followEnd = { ...holdPlace, autoscrollToTopThreshold: endZone };
/** A line is seen once it is whole or fills half the list, but not on the way to another. */
const seenRule = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 300 };

/** A conversation that starts at its end. The list is drawn upside down, newest first. */
export const Scroller = (props: Props): ReactElement => <List key={props.revealId} {...props} />;

function List({
  ref,
  label,
  lines,
  renderLine,
  header,
  revealId,
  hasLater,
  onNearStart,
  onNearEnd,
  onSeen,
  onAtEndChange,
}: Props): ReactElement {
  const list = useRef<FlatList<ChatLine>>(null);
  const isMeasured = useRef(false);
  const [revealing, setRevealing] = useState(!!revealId);
  const [atBottom, setAtBottom] = useState(true);
  const [seen, setSeen] = useState<ChatLine>();

  // Only a line that has been drawn can be scrolled to, so the list ends soon after it until then.
  const target = revealing ? lines.findIndex(({ id }) => id === revealId) : -1;
  const end = target < 0 ? lines.length : Math.min(target + firstDrawn, lines.length);
  const newestFirst = useMemo(() => lines.slice(0, end).reverse(), [lines, end]);
  const atEnd = atBottom && end === lines.length && !hasLater;

  useImperativeHandle(ref, () => ({
    toEnd() {
      setRevealing(false);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  function reveal(): void {
    if (target < 0) return;
    isMeasured.current = true;
    list.current?.scrollToIndex({ index: end - 1 - target, viewPosition: 1, animated: false });
    if (!isMeasured.current) return;
    setRevealing(false);
    if (end < lines.length) setAtBottom(false);
  }

  useEffect(() => onAtEndChange(atEnd), [atEnd, onAtEndChange]);
  useEffect(() => {
    if (seen) onSeen(seen);
  });
  // No event says that a line has been measured, so this is tried until it works.
  useEffect(() => {
    if (target < 0) return undefined;
    const timer = setInterval(reveal, revealRetryMs);
    return () => clearInterval(timer);
  });

  const noteSeen = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ChatLine>[] }) =>
      setSeen(viewableItems[0]?.item),
    [],
  );

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item, index }) => renderLine(item, newestFirst[index + 1])}
      ListFooterComponent={header}
      initialNumToRender={firstDrawn}
      maintainVisibleContentPosition={atEnd ? followEnd : holdPlace}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      viewabilityConfig={seenRule}
      onViewableItemsChanged={noteSeen}
      onEndReached={onNearStart}
      onStartReached={onNearEnd}
      onStartReachedThreshold={1}
      onScroll={({ nativeEvent }) => setAtBottom(nativeEvent.contentOffset.y < endZone)}
      onScrollToIndexFailed={() => (isMeasured.current = false)}
      onContentSizeChange={reveal}
      onScrollBeginDrag={() => setRevealing(false)}
    />
  );
}

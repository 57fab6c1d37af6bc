import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { FlatList } from 'react-native';
import type { ChatLine } from '@/store/chat/rules';
import { endZone, styles } from './styles';
import type { ScrollerHandle, ScrollerProps } from './types';

const holdPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: endZone };

/** A conversation that starts at its end. The list is drawn upside down, newest first. */
export function Scroller({
  ref,
  label,
  lines,
  renderLine,
  header,
  revealId,
  onNearStart,
  onAtEndChange,
}: ScrollerProps & { ref: Ref<ScrollerHandle> }): ReactElement {
  const list = useRef<FlatList<ChatLine>>(null);
  const newestFirst = useMemo(() => [...lines].reverse(), [lines]);
  const revealed = useRef<string>(undefined);

  useImperativeHandle(ref, () => ({
    toEnd: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function reveal(): void {
    if (revealId === revealed.current) return;
    revealed.current = revealId;
    const index = newestFirst.findIndex(({ id }) => id === revealId);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }
  useEffect(reveal);

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item, index }) => renderLine(item, newestFirst[index + 1])}
      ListFooterComponent={header}
      initialNumToRender={20}
      maintainVisibleContentPosition={holdPlace}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={onNearStart}
      onScroll={({ nativeEvent }) => onAtEndChange(nativeEvent.contentOffset.y < endZone)}
      // A line cannot be scrolled to until it is measured, so try again as more are drawn.
      onScrollToIndexFailed={() => (revealed.current = undefined)}
      onContentSizeChange={reveal}
      onScrollBeginDrag={() => (revealed.current = revealId)}
    />
  );
}

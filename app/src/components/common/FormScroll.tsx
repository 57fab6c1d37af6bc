import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  type FocusEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '@/theme';

const roomForError = spacing.xxl;

/** Keeps the field that is typed in above the keyboard, which iOS does not do for every field. */
export function FormScroll({
  ref,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const field = useRef<FocusEvent['target']>(undefined);
  const inView = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function revealField(): void {
    field.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const top = Math.min(y, y + height + roomForError - inView.current.height);
      if (inView.current.height && top > inView.current.top) scroller.current?.scrollTo({ y: top });
    });
  }

  const followingField: ScrollViewProps = {
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      inView.current.height = nativeEvent.layout.height;
      revealField();
    },
    onFocus(event) {
      // A sheet's field is no concern of the page behind it.
      event.stopPropagation();
      field.current = event.target;
      revealField();
    },
    onBlur({ target }) {
      if (field.current === target) field.current = undefined;
    },
  };

  return (
    <ScrollView
      {...rest}
      {...(Platform.OS !== 'web' && followingField)}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
    />
  );
}

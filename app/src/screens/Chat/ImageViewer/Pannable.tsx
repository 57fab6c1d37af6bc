import type { ImageSize } from '@inhopp/contract/chat';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { styles, zoom } from './styles';

/** A stage of this size that scrolls both ways, from the middle of its content. iOS can pinch it. */
export function Pannable({ width, height, children }: PropsWithChildren<ImageSize>): ReactElement {
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={down}
      tabIndex={0}
      maximumZoomScale={zoom}
      contentContainerStyle={styles.fill}
      onContentSizeChange={(_, full) =>
        down.current?.scrollTo({ y: (full - height) / 2, animated: false })
      }
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        contentContainerStyle={[styles.fill, styles.centred]}
        onContentSizeChange={(full) =>
          across.current?.scrollTo({ x: (full - width) / 2, animated: false })
        }
      >
        {children}
      </ScrollView>
    </ScrollView>
  );
}

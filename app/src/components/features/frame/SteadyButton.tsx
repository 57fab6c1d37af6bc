import { type ComponentProps, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStillness } from '@/hooks/layout/useStillness';
import { keepToastAbove } from '@/store/feedback';
import { sizes } from '@/theme';
import { OnlineButton } from './OnlineButton';

interface Props extends ComponentProps<typeof OnlineButton> {
  /** What a press commits the user to. When it changes, the button counts as new. */
  subject: string;
  /** A compact button that fills its room, as it does not share a row with text. */
  wide?: boolean;
}

/** A button that acts in one tap, and so ignores a press just after it has appeared or moved. */
export function SteadyButton({ subject, wide, onPress, style, ...button }: Props): ReactElement {
  const view = useRef<View>(null);
  const { still, isStillNow } = useStillness(view, subject);

  function press(): void {
    if (!isStillNow()) return;
    keepToastAbove(view.current?.getBoundingClientRect().top);
    onPress();
  }

  return (
    <View ref={view} style={[button.compact && !wide && styles.inRow, style]}>
      <OnlineButton {...button} paused={!still} onPress={press} />
    </View>
  );
}

const styles = StyleSheet.create({
  // "Needs connection" wraps under the button and leaves the row its width.
  inRow: { maxWidth: 2 * sizes.button },
});

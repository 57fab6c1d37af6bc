import { xor } from 'es-toolkit/array/xor';
import { useRef, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '@/theme';
import { Chip } from './Chip';
import { Field } from './Field';
import type { GlyphName } from './Icon';

type Props<T> = {
  /** Names the group for screen readers. */
  label: string;
  showLabel?: boolean;
  options: readonly { value: T; label: string; icon?: GlyphName; disabled?: boolean }[];
  /** Wraps onto more lines in place of scrolling sideways. */
  wrap?: boolean;
  hint?: string;
  error?: string | null;
} & (
  | { multiple?: false; value: T | null | undefined; onChange: (value: T) => void }
  | { multiple: true; value: readonly T[]; onChange: (values: T[]) => void }
);

// A mouse cannot swipe, so there the chips always wrap.
const hasMouse = (): boolean =>
  Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;

export function ChipRow<T extends string | number | null>(props: Props<T>): ReactElement {
  const { label, showLabel, options, wrap, hint, error } = props;
  const scroller = useRef<ScrollView>(null);
  const visibleWidth = useWindowDimensions().width - spacing.xxl;

  function choose(value: T): void {
    if (props.multiple) props.onChange(xor(props.value, [value]));
    else props.onChange(value);
  }

  function revealIfChosen(value: T, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (value !== props.value || layout.x + layout.width <= visibleWidth) return;
    scroller.current?.scrollTo({ x: layout.x - spacing.xxl, animated: false });
  }

  const wraps = wrap || hasMouse();
  const chips = (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, wraps && styles.wrap]}
    >
      {options.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          role={props.multiple ? 'checkbox' : 'radio'}
          selected={props.multiple ? props.value.includes(value) : props.value === value}
          maxWidth={wraps ? undefined : visibleWidth - spacing.xxl}
          onPress={() => choose(value)}
          onLayout={(event) => revealIfChosen(value, event)}
        />
      ))}
    </View>
  );

  return (
    <Field label={label} hideLabel={!showLabel} hint={hint} error={error}>
      {wraps ? (
        chips
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xs },
  wrap: { flexWrap: 'wrap' },
});

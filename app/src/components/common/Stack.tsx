import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps, type Space } from '@/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

/** Children under one another. */
export function Stack({ gap = 'list', align, justify, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && gaps[gap],
        align && alignments[align],
        justify && justifications[justify],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Stack align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

const alignments = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing, type Space } from '@/theme';
import { alignments, justifications, styles } from './styles';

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
        gap !== 'none' && { gap: spacing[gap] },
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

import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';

/** A small, muted second line. Without text it takes no room. */
export function Caption(props: ComponentProps<typeof Text>): ReactElement | null {
  return props.children ? <Text variant="caption" tone="muted" {...props} /> : null;
}

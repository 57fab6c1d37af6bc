import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useEntrance } from '@/hooks/layout/useEntrance';
import { spacing } from '@/theme';

export function RisingView({ style, ...rest }: ViewProps): ReactElement {
  return <Animated.View {...rest} style={[style, useEntrance(spacing.list)]} />;
}

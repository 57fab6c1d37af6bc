import type { ReactElement } from 'react';
import type { OutlineProps } from './types';

// A clip round each icon would cost time in every frame.
const style = { flexShrink: 0, pointerEvents: 'none', overflow: 'visible' } as const;

/** The browser's own elements cost a fraction of react-native-svg's, and a screen has dozens. */
export const Outline = ({ path, side, color }: OutlineProps): ReactElement => (
  <svg aria-hidden width={side} height={side} viewBox="0 0 24 24" style={style}>
    <path d={path} fill={color} />
  </svg>
);

import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Shown until the children are first drawn. Without it, their first drawing is not put off. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Draws a large part in short slices, after the rest. Until then it stays as it was. */
export const DeferredRender = ({ fallback, children }: Props): ReactNode =>
  useDeferredValue(children, fallback);

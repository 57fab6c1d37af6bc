import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Shown until the children are first drawn. Without it, their first drawing is not put off. */
  atFirst?: ReactNode;
  children: ReactNode;
}

/** Draws a large part in short slices, after the rest. Until then it stays as it was. */
export const Unhurried = ({ atFirst, children }: Props): ReactNode =>
  useDeferredValue(children, atFirst);

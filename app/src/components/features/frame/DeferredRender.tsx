import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Shown until the first render. Without it, only later renders are deferred. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders its children at low priority, so that the rest of the screen responds first. */
export const DeferredRender = ({ fallback, children }: Props): ReactNode =>
  useDeferredValue(children, fallback);

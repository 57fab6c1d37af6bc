import { type ComponentType, Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '@/hooks/common/useOnline';
import { Failure } from './Failure';
import { Loading } from './Loading';

const notYetLoaded: (() => Promise<void>)[] = [];

/** True once `preloadDeferred` has done what it could. */
export const usePreloaded = create<boolean>(() => false);

/** Loads all deferred code, so that it opens at once and with no connection. */
export async function preloadDeferred(): Promise<void> {
  // What is loaded may itself defer more.
  while (notYetLoaded.length) await Promise.all(notYetLoaded.splice(0).map((load) => load()));
  usePreloaded.setState(true);
}

/**
 * A component whose code is loaded after the first screen. Unlike `React.lazy`, it tries again
 * after a failed download. `Frame` surrounds what is shown meanwhile.
 */
export function deferred<Props extends object>(
  fetchComponent: () => Promise<ComponentType<Props>>,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): ComponentType<Props> {
  const useCode = create<{ Component?: ComponentType<Props>; failed?: boolean }>(() => ({}));

  async function load(): Promise<void> {
    if (useCode.getState().Component) return;
    useCode.setState({ failed: false });
    try {
      useCode.setState({ Component: await fetchComponent() });
    } catch (error) {
      console.warn(error);
      useCode.setState({ failed: true });
    }
  }
  notYetLoaded.push(load);

  return function Deferred(props: Props): ReactElement {
    const { Component, failed } = useCode();
    const online = useOnline();
    useEffect(() => void load(), [online]);

    if (Component) return <Component {...props} />;
    return (
      <Frame>{failed ? <Failure offline={!online} onRetry={load} /> : <Loading spinner />}</Frame>
    );
  };
}

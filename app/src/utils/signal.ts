interface Signal<Value> {
  /** Returns a function that stops listening. */
  listen: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** Makes one function that stops them all. */
export const stopAll =
  (...stops: ((() => void) | undefined)[]) =>
  (): void =>
    stops.forEach((stop) => stop?.());

export type Unsubscribe = () => void;

/** Registers a listener, and returns what removes it. */
export type Subscribe<T = void> = (listener: (event: T) => void) => Unsubscribe;

type Channel<T = void> = { subscribe: Subscribe<T>; emit(event: T): void; listenerCount(): number };

export function createChannel<T = void>(): Channel<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    listenerCount: () => listeners.size,
  };
}

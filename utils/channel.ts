export type Unsubscribe = () => void;

/** Registers a listener, and returns what removes it. */
export type Subscribe<T = void> = (listener: (event: T) => void) => Unsubscribe;

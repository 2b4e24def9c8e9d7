import { createChannel, type Subscribe } from '@/utils/channel';

/** A record that can be watched. */
export type Signal<T> = { get(): T; set(change: Partial<T>): void; subscribe: Subscribe };

export function createSignal<T extends object>(initial: T): Signal<T> {
  const changes = createChannel();
  let value = initial;
  return {
    get: () => value,
    set(change) {
      value = { ...value, ...change };
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

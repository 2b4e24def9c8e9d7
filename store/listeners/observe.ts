import type { Unsubscribe } from '@/utils/channel';

import type { AppStore, RootState } from '../types';

type Selector<T> = (state: RootState) => T;

/** Calls `react` with the selected value now and after each change. Calls never overlap, even if `react` dispatches. */
export function observe<T>(
  store: AppStore,
  select: Selector<T>,
  react: (value: T) => void,
  same: (a: T, b: T) => boolean = Object.is,
): void {
  let seen: { value: T } | undefined;
  let reacting = false;

  function check() {
    if (reacting) return;
    const value = select(store.getState());
    if (seen && same(seen.value, value)) return;
    seen = { value };
    reacting = true;
    try {
      react(value);
    } finally {
      reacting = false;
    }
    check();
  }

  store.subscribe(check);
  check();
}

/** Keeps something running for as long as the selected value is truthy, and restarts it when the value changes. */
export function runWhile<T>(
  store: AppStore,
  select: Selector<T | false | null>,
  start: (value: T) => Unsubscribe | void,
): void {
  let stop: Unsubscribe | void;
  observe(store, select, (value) => {
    stop?.();
    stop = value ? start(value) : undefined;
  });
}

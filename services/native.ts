import { AppRegistry } from 'react-native';

import type { Unsubscribe } from '@/utils/channel';

export function removing(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * With no screen in front, Android runs JavaScript's timers only while a headless task is pending.
 * This one has no work of its own: native code starts it and ends it.
 */
export function registerPendingTask(name: string): void {
  AppRegistry.registerHeadlessTask(name, () => () => new Promise(() => {}));
}

import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from './types';

/** Under a system prompt iOS calls the app inactive, but its location keeps coming. */
const isInFront = (state: AppStateStatus) => state === 'active' || state === 'inactive';

export const deviceLifecycle: Lifecycle = {
  inFront: () => isInFront(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(isInFront(state)));
    return () => subscription.remove();
  },
};

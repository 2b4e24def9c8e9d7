import type { AudioFocus, FocusChange } from '@/services/focus/types';
import type { Lifecycle } from '@/services/lifecycle/types';
import type { UnlockListener } from '@/services/unlocks/types';
import { createChannel } from '@/utils/channel';

/** Audio focus that other apps can be made to take. As on a phone, it is refused during a call. */
export function createContestedFocus() {
  const changes = createChannel<FocusChange>();
  let inCall = false;
  let held = false;

  const service: AudioFocus = {
    request: async () => (held = !inCall),
    release: () => void (held = false),
    onChange: changes.subscribe,
  };
  return {
    ...service,
    held: () => held,
    change(change: FocusChange) {
      if (change === 'interrupt' || change === 'regain') inCall = change === 'interrupt';
      changes.emit(change);
    },
  };
}

export function createSwitchedLifecycle() {
  const changes = createChannel<boolean>();
  let inFront = true;

  const service: Lifecycle = { inFront: () => inFront, onChange: changes.subscribe };
  return { ...service, setInFront: (next: boolean) => changes.emit((inFront = next)) };
}

export function createManualUnlocks() {
  const unlocks = createChannel();
  const service: UnlockListener = { onUnlock: unlocks.subscribe };
  return { ...service, unlock: () => unlocks.emit() };
}

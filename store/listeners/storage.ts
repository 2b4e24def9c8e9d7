import { readEssentials, readRecentTrips } from '../thunks/storage';
import { recoverTrip } from '../thunks/trips';
import type { AppStore, Tools } from '../types';
import { observe } from './observe';

export function listenForStorage(store: AppStore, tools: Tools): void {
  observe(
    store,
    (state) => state.saved.trips,
    (trips) => {
      const runningId = store.getState().live.recording?.id;
      const interrupted = trips.find(({ id, status }) => status === 'recording' && id !== runningId);
      if (interrupted) store.dispatch(recoverTrip(interrupted));
    },
  );

  // Coming back is a chance to read what a locked phone would not give. Leaving may be the last chance to write.
  tools.lifecycle.onChange((inFront) => {
    if (inFront) void Promise.all([store.dispatch(readEssentials()), store.dispatch(readRecentTrips())]);
    void tools.vault.flush();
  });
}

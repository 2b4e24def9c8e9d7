import { adjustLayer, saveDraft } from '@/store/thunks/mixes';
import { readOlderTrips } from '@/store/thunks/trips';

export async function saveMix(app, name, volume = 60) {
  await app.run(adjustLayer({ soundId: 'rain', enabled: true, volume }));
  return app.run(saveDraft(name, { overwrite: true }));
}

/** Scrolls Trips to its end. */
export async function allTrips(app) {
  while (app.select((state) => state.saved.hasOlderTrips)) await app.run(readOlderTrips());
  return app.trips();
}

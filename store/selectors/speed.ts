import { canScore, locationProblem, type LocationProblem } from '@/engine/drive/access';

import type { Provider } from '../slices/device';
import type { RootState } from '../types';
import { selectCarPlayback, selectDriving } from './live';

/** During car playback speed is watched even with no trip, since movement starts one. */
export const selectWantsSpeed = (state: RootState) => selectDriving(state) || selectCarPlayback(state);

/** The sources of speed that could serve now, best first. */
function usableProviders({ device }: RootState): Provider[] {
  const { location, connection, inFront, unavailable } = device;
  if (!location) return [];
  const builtIn = connection === 'builtin';
  // On a CarPlay screen the app counts as in front while the phone is locked and its foreground feed has stopped.
  const leftToBackground = builtIn || (connection === 'projected' && location.background === 'granted');
  const usable: Record<Provider, boolean> = {
    car: builtIn && location.foreground === 'granted',
    foreground: canScore(location) && inFront && !leftToBackground,
    background: canScore(location) && (inFront || location.background === 'granted'),
  };
  return (['car', 'foreground', 'background'] as const).filter(
    (name) => usable[name] && !unavailable.includes(name),
  );
}

export const selectProvider = (state: RootState) =>
  (selectWantsSpeed(state) && usableProviders(state)[0]) || null;

export const selectScoringOff = (state: RootState) =>
  selectWantsSpeed(state) && state.device.location !== null && !state.device.asking && !selectProvider(state);

export const selectHoldsBackground = (state: RootState) =>
  selectProvider(state) !== null && state.device.location?.background === 'granted';

/** What Home says about location. With no drive it mentions only what has been decided and would stop all scoring. */
export function selectLocationProblem(state: RootState): LocationProblem | null {
  const { location, asking } = state.device;
  if (!location || asking) return null;
  const problem = locationProblem(location);
  const canWait = location.foreground === 'undetermined' || problem === 'background';
  return canWait && !selectWantsSpeed(state) ? null : problem;
}

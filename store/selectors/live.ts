import { RESTING_CALM } from '@/constants/drive';
import { shownCalm, weatherOf } from '@/engine/drive/calm';
import { hasSignal } from '@/engine/drive/drive';

import type { RootState } from '../types';

export const selectDrive = (state: RootState) => state.live.recording?.drive;

export const selectDriving = ({ live }: RootState) => live.requested || live.recording !== null;

export const selectCarPlayback = ({ playback, device }: RootState) =>
  playback.playing && device.connection !== 'none';

export const selectCalm = (state: RootState) => shownCalm(selectDrive(state)?.conduct.calm ?? RESTING_CALM);

/** The last known speed, which holds through lost signal. */
export const selectSpeed = (state: RootState) => selectDrive(state)?.last?.speedMps ?? null;

export const selectPreviewedWeather = ({ playback }: RootState) =>
  playback.preview === 'draft' ? null : playback.preview;

export const selectWeather = (state: RootState) =>
  selectPreviewedWeather(state) ?? weatherOf(selectCalm(state));

export function selectSignalLost(state: RootState): boolean {
  const drive = selectDrive(state);
  return drive !== undefined && !hasSignal(drive);
}

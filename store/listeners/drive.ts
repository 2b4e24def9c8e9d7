import { CHECKPOINT_S } from '@/constants/drive';
import { noteUnlock, passTime } from '@/engine/drive/drive';

import { selectDrive, selectDriving, selectPreviewedWeather } from '../selectors/live';
import { selectWantsSound } from '../selectors/sound';
import { selectProvider } from '../selectors/speed';
import { previewEnded } from '../slices/playback';
import { beginRecording, checkpointDrive, endDrive, stepDrive } from '../thunks/drive';
import type { AppStore, RootState, Tools } from '../types';
import { runWhile } from './observe';

const selectRecording = (state: RootState) => state.live.recording !== null;

const selectMayBegin = (state: RootState) =>
  state.live.requested &&
  !selectRecording(state) &&
  state.device.asking !== 'foreground' &&
  !!selectProvider(state);

/** A drive that cannot be scored has nothing to end it, so it ends once it is neither heard nor seen. */
const selectAbandoned = (state: RootState) =>
  state.live.requested &&
  !selectRecording(state) &&
  !selectWantsSound(state) &&
  !state.device.inFront &&
  !state.device.asking;

const selectEndedByItself = (state: RootState) => (selectDrive(state)?.endMs ?? null) !== null;

const selectCheckpoint = (state: RootState) =>
  Math.floor((selectDrive(state)?.elapsedMs ?? 0) / (CHECKPOINT_S * 1000));

const selectCountsUnlocks = (state: RootState) =>
  selectRecording(state) && state.device.connection === 'none';

const selectWeatherOverruled = (state: RootState) => selectDriving(state) && selectPreviewedWeather(state);

export function listenForDrive(store: AppStore, { clock, unlocks }: Tools): void {
  const { dispatch } = store;
  runWhile(store, selectMayBegin, () => dispatch(beginRecording()));
  runWhile(store, selectRecording, () => clock.onTick(() => dispatch(stepDrive(passTime))));
  runWhile(store, selectEndedByItself, () => dispatch(endDrive()));
  runWhile(store, selectAbandoned, () => dispatch(endDrive()));
  runWhile(store, selectCheckpoint, () => dispatch(checkpointDrive()));
  runWhile(store, selectCountsUnlocks, () => unlocks.onUnlock(() => dispatch(stepDrive(noteUnlock))));
  runWhile(store, selectWeatherOverruled, () => void dispatch(previewEnded()));
}

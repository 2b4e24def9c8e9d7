import { advise, QUIET_COACH } from '@/engine/coach/cues';
import { feedSample, startDrive, type Drive } from '@/engine/drive/drive';
import { isMoving, isUsable, sourceOf } from '@/engine/drive/samples';
import { tripSoFar } from '@/engine/drive/trip';
import type { SpeedSample } from '@/engine/drive/types';

import { selectCarPlayback } from '../selectors/live';
import { selectSettings, selectSoundscape } from '../selectors/saved';
import { selectCoachMaySpeak } from '../selectors/sound';
import { driveEnded, driveRequested, recorded, standingChanged, type Recording } from '../slices/live';
import { paused, played } from '../slices/playback';
import type { RootState, Thunk } from '../types';
import { askForLocation } from './location';
import { finishTrip, storeTrip } from './trips';

const tripOf = ({ id, source, drive }: Recording, state: RootState) =>
  tripSoFar(drive, { id, source, soundscapeRef: selectSoundscape(state).id });

/** Start drive. The sound never waits for the answer about location; recording begins once that allows it. */
export const requestDrive = (): Thunk => (dispatch) => {
  dispatch(played());
  void dispatch(askForLocation());
  dispatch(driveRequested());
};

export const beginRecording =
  (): Thunk =>
  (dispatch, _getState, { clock, newId }) =>
    void dispatch(
      recorded({
        id: newId(),
        source: 'phone_gps',
        startUptimeMs: clock.uptime(),
        drive: startDrive(clock.now()),
        coach: QUIET_COACH,
      }),
    );

/** Takes the running drive, if there is one, through a step of the engine. */
export const stepDrive =
  (step: (drive: Drive, elapsedMs: number) => Drive): Thunk =>
  (dispatch, getState, { clock }) => {
    const { recording } = getState().live;
    if (!recording) return;
    dispatch(
      recorded({ ...recording, drive: step(recording.drive, clock.uptime() - recording.startUptimeMs) }),
    );
  };

export const takeSample =
  (sample: SpeedSample): Thunk =>
  (dispatch, getState, { clock }) => {
    if (!isUsable(sample)) return;
    if (getState().live.standing === isMoving(sample)) dispatch(standingChanged(!isMoving(sample)));
    if (!getState().live.recording && selectCarPlayback(getState()) && isMoving(sample))
      dispatch(beginRecording());

    const state = getState();
    const { recording } = state.live;
    if (!recording) return;
    const arrivedMs = clock.uptime() - recording.startUptimeMs;
    const drive = feedSample(recording.drive, sample, selectSettings(state).sensitivity, arrivedMs);
    const coach = advise(recording.coach, recording.drive, drive, selectCoachMaySpeak(state));
    dispatch(recorded({ ...recording, source: sourceOf(sample), drive, coach }));
  };

/** Stores the running trip, so that a crash or a flat battery loses little of it. */
export const checkpointDrive = (): Thunk => (dispatch, getState) => {
  const { recording } = getState().live;
  if (recording?.drive.endMs === null) dispatch(storeTrip(tripOf(recording, getState())));
};

/** Scores and stores the trip as it stands. The sound is not touched. */
export const endDrive = (): Thunk => (dispatch, getState) => {
  const { recording } = getState().live;
  const kept = recording && dispatch(finishTrip(tripOf(recording, getState())));
  dispatch(driveEnded(kept ? recording.id : null));
};

export const stopDrive = (): Thunk => (dispatch) => {
  dispatch(paused());
  dispatch(endDrive());
};

import type { CoachLine } from '@/constants/coach';
import type { Settings } from '@/engine/settings';

import { selectSettings } from '../selectors/saved';
import { draftsForgotten } from '../slices/draft';
import { driveEnded } from '../slices/live';
import { notify } from '../slices/notices';
import { paused } from '../slices/playback';
import type { Thunk } from '../types';

export const changeSettings =
  (change: Partial<Settings>): Thunk<Promise<boolean>> =>
  (_dispatch, _getState, { vault }) =>
    vault.change(({ settings }) => settings.edit((current) => ({ ...current, ...change })));

export const speakLine =
  (line: CoachLine): Thunk =>
  (_dispatch, getState, { audio }) => {
    const { language, coachVolume } = selectSettings(getState());
    audio.speak({ language, line }, coachVolume);
  };

/** Plays a line at the coach's volume, unless another app is speaking. */
export const auditionCoach = (): Thunk => (dispatch, getState) => {
  const { focus } = getState().playback;
  if (focus === 'none' || focus === 'held') dispatch(speakLine('praise_1'));
};

export const deleteAllData =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { vault, car, files, i18n }) => {
    dispatch(paused());
    const wiped = vault.wipe();
    dispatch(driveEnded(null));
    dispatch(draftsForgotten());
    car.clearCatalogue();
    files.forgetShared();
    if (await wiped) dispatch(notify('success', i18n.t('notices.allDeleted')));
  };

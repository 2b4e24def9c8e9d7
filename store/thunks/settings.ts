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

/** Sets the coach's volume and plays a line at it, unless another app is speaking. */
export const auditionCoach =
  (coachVolume: number): Thunk =>
  (dispatch, getState, { audio }) => {
    void dispatch(changeSettings({ coachVolume }));
    const { focus } = getState().playback;
    if (focus === 'ducked' || focus === 'interrupted') return;
    audio.speak({ language: selectSettings(getState()).language, line: 'praise_1' }, coachVolume);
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

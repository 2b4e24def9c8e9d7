import { withMixChanged } from '@/engine/mix/library';
import { worldSoundscape } from '@/engine/soundscapes';

import { selectSoundscape } from '../selectors/saved';
import { draftChanged } from '../slices/draft';
import { notify } from '../slices/notices';
import { paused, played } from '../slices/playback';
import type { Thunk } from '../types';
import { changeSettings } from './settings';

export const chooseSoundscape = (id: string) => changeSettings({ lastSoundscapeRef: id });

export const playSoundscape =
  (id: string): Thunk =>
  (dispatch) => {
    void dispatch(chooseSoundscape(id));
    dispatch(played());
  };

/** A world changes to its other version. A mix keeps the choice. */
export const switchCoach =
  (coachEnabled: boolean): Thunk =>
  (dispatch, getState, { vault }) => {
    const { mix, world } = selectSoundscape(getState());
    if (!mix) return void dispatch(chooseSoundscape(worldSoundscape(world, coachEnabled).id));

    void vault.change(({ mixes }) => mixes.edit((all) => withMixChanged(all, mix.id, { coachEnabled })));
    if (getState().draft.current.mixId === mix.id) dispatch(draftChanged({ coachEnabled }));
  };

/** The system will not let the sound start. That is said wherever the driver is looking, and not saved for later. */
export const giveUpSound =
  (): Thunk =>
  (dispatch, getState, { car, i18n }) => {
    const { connection, inFront } = getState().device;
    dispatch(paused());
    if (connection !== 'none') car.showNotice(i18n.t('notices.audioBusy'));
    if (inFront) dispatch(notify('warning', i18n.t('notices.audioBusy')));
  };

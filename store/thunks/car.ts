import type { CarCommand, Connection } from '@/engine/car/types';
import { matchVoice } from '@/engine/car/voice';
import { findSoundscape, neighbourId } from '@/engine/soundscapes';

import { selectMixes, selectSoundscape } from '../selectors/saved';
import { deviceChanged } from '../slices/device';
import { standingChanged } from '../slices/live';
import { paused, played } from '../slices/playback';
import type { Thunk } from '../types';
import { endDrive } from './drive';
import { playSoundscape } from './soundscapes';
import { readEssentials } from './storage';

export const obeyCar =
  (command: CarCommand): Thunk =>
  async (dispatch, getState, { car, i18n }) => {
    // A locked phone may have refused the first read, and no screen will come to the front to prompt another.
    if (getState().saved.unread) await dispatch(readEssentials());

    const current = selectSoundscape(getState());
    const mixes = selectMixes(getState());
    const playOrSay = (id: string | null | undefined, refusal: string) =>
      id ? dispatch(playSoundscape(id)) : car.showNotice(refusal);

    switch (command.type) {
      case 'play':
        return dispatch(played());
      case 'pause':
        return dispatch(paused());
      case 'next':
        return dispatch(playSoundscape(neighbourId(current, mixes, 1)));
      case 'previous':
        return dispatch(playSoundscape(neighbourId(current, mixes, -1)));
      case 'playItem':
        return playOrSay(findSoundscape(command.id, mixes)?.id, i18n.t('car.gone'));
      case 'search':
        return playOrSay(matchVoice(command.query, current, mixes, i18n.t), i18n.t('car.notFound'));
    }
  };

/** Connecting starts nothing. Disconnecting pauses the sound, and ends a trip that the car began. */
export const changeConnection =
  (connection: Connection): Thunk =>
  (dispatch, getState) => {
    const { device, live } = getState();
    if (connection === 'none' && device.connection !== 'none') {
      dispatch(paused());
      if (live.recording && !live.requested) dispatch(endDrive());
      dispatch(standingChanged(false));
    }
    dispatch(deviceChanged({ connection }));
  };

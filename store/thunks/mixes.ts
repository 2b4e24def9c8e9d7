import { MAX_MIXES } from '@/constants/limits';
import { isAudible } from '@/engine/mix/layers';
import { withMix, withMixChanged, withoutMix } from '@/engine/mix/library';
import { findByName } from '@/engine/mix/names';
import type { LayerChange, Mix } from '@/engine/mix/types';
import { DEFAULT_SOUNDSCAPE, worldSoundscape } from '@/engine/soundscapes';

import { selectMixes, selectSoundscape } from '../selectors/saved';
import { selectDraftHeard } from '../selectors/sound';
import { draftChanged, layerChanged, mixLoaded } from '../slices/draft';
import { notify } from '../slices/notices';
import { paused, previewed } from '../slices/playback';
import type { Thunk } from '../types';
import { chooseSoundscape, playSoundscape } from './soundscapes';

/** When the mix that plays is about to be edited, the sound goes with the edits. */
const followDraft = (): Thunk => (dispatch, getState) => {
  if (getState().playback.preview !== 'draft' && selectDraftHeard(getState())) dispatch(previewed('draft'));
};

export const adjustCoach =
  (coachEnabled: boolean): Thunk =>
  (dispatch) => {
    dispatch(followDraft());
    dispatch(draftChanged({ coachEnabled, unsaved: true }));
  };

/** Changes a row of the Mixer. Switching a sound on starts the preview. */
export const adjustLayer =
  (layer: LayerChange): Thunk =>
  (dispatch, getState) => {
    const wasOn = getState().draft.current.layers.some(
      ({ soundId, enabled }) => enabled && soundId === layer.soundId,
    );
    dispatch(followDraft());
    dispatch(layerChanged(layer));
    if (layer.enabled && !wasOn) dispatch(previewed('draft'));
  };

/** Whether the Mixer holds something to save. Says so if it does not. */
export const checkDraft =
  (): Thunk<boolean> =>
  (dispatch, getState, { i18n }) => {
    const audible = getState().draft.current.layers.some(isAudible);
    if (!audible) dispatch(notify('error', i18n.t('mixer.allOff')));
    return audible;
  };

export const saveDraft =
  (typedName: string, { overwrite }: { overwrite: boolean }): Thunk<'saved' | 'clash' | 'full'> =>
  (dispatch, getState, { clock, newId, i18n }) => {
    const name = typedName.trim();
    const namesake = findByName(selectMixes(getState()), name);
    if (namesake && !overwrite) return 'clash';
    if (!namesake && selectMixes(getState()).length >= MAX_MIXES) return 'full';

    const { layers, coachEnabled } = getState().draft.current;
    const updatedAt = new Date(clock.now()).toISOString();
    const { id, createdAt } = namesake ?? { id: newId(), createdAt: updatedAt };
    const mix = { id, name, layers, coachEnabled, createdAt, updatedAt };
    dispatch(editMixes((mixes) => withMix(mixes, mix), i18n.t('notices.mixSaved', { name })));
    dispatch(draftChanged({ mixId: id, unsaved: false }));
    return 'saved';
  };

export const renameMix =
  (id: string, typedName: string): Thunk<'saved' | 'clash'> =>
  (dispatch, getState, { i18n }) => {
    const name = typedName.trim();
    if (findByName(withoutMix(selectMixes(getState()), id), name)) return 'clash';
    dispatch(
      editMixes((mixes) => withMixChanged(mixes, id, { name }), i18n.t('notices.mixRenamed', { name })),
    );
    return 'saved';
  };

export const deleteMix =
  ({ id, name, coachEnabled }: Mix): Thunk =>
  (dispatch, getState, { i18n }) => {
    if (selectSoundscape(getState()).id === id) {
      dispatch(paused());
      void dispatch(chooseSoundscape(worldSoundscape(DEFAULT_SOUNDSCAPE.world, coachEnabled).id));
    }
    dispatch(editMixes((mixes) => withoutMix(mixes, id), i18n.t('notices.mixDeleted', { name })));
  };

export const playMix =
  (mix: Mix): Thunk =>
  (dispatch) => {
    dispatch(playSoundscape(mix.id));
    dispatch(mixLoaded(mix));
  };

const editMixes =
  (edit: (mixes: Mix[]) => Mix[], confirmation: string): Thunk =>
  async (dispatch, _getState, { vault }) => {
    if (await vault.change(({ mixes }) => mixes.edit(edit))) dispatch(notify('success', confirmation));
  };

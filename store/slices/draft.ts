import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SOUND_IDS } from '@/constants/sounds';
import { allLayers, isAudible } from '@/engine/mix/layers';
import type { Layer, LayerChange, Mix } from '@/engine/mix/types';

/** What is on the Mixer. `mixId` is the saved mix that it came from. */
type Draft = { layers: Layer[]; coachEnabled: boolean; mixId: string | null; unsaved: boolean };

/** Loading a mix takes one tap and no question, so unsaved work that it displaces is set aside. */
type DraftState = { current: Draft; setAside: Draft | null };

const BLANK: Draft = { layers: allLayers(), coachEnabled: true, mixId: null, unsaved: false };
const initialState: DraftState = { current: BLANK, setAside: null };

const worthKeeping = (draft: Draft) => draft.unsaved && draft.layers.some(isAudible);

const replace = ({ current, setAside }: DraftState, next: Draft): DraftState => ({
  current: next,
  setAside: worthKeeping(current) ? current : setAside,
});

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    layerChanged({ current }, { payload }: PayloadAction<LayerChange>) {
      Object.assign(current.layers[SOUND_IDS.indexOf(payload.soundId)] ?? {}, payload);
      current.unsaved = true;
    },
    draftChanged({ current }, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(current, payload);
    },
    mixLoaded: (state, { payload: mix }: PayloadAction<Mix>) =>
      replace(state, {
        layers: allLayers(mix.layers),
        coachEnabled: mix.coachEnabled,
        mixId: mix.id,
        unsaved: false,
      }),
    draftStarted: (state) => replace(state, BLANK),
    draftRestored: (state) =>
      state.setAside ? replace({ ...state, setAside: null }, state.setAside) : state,
    setAsideDropped: (state) => void (state.setAside = null),
    draftsForgotten: () => initialState,
  },
});

export const {
  layerChanged,
  draftChanged,
  mixLoaded,
  draftStarted,
  draftRestored,
  setAsideDropped,
  draftsForgotten,
} = draftSlice.actions;

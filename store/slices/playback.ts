import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Weather } from '@/constants/sounds';
import type { FocusChange } from '@/services/focus/types';

/** Something heard in place of the active soundscape: the Mixer's draft, or that soundscape in a chosen weather. */
type Preview = 'draft' | Weather;

type PlaybackState = {
  playing: boolean;
  preview: Preview | null;
  focus: 'none' | 'held' | 'ducked' | 'interrupted';
  /** Counts the times that focus has been asked for since the last silence. */
  focusAttempt: number;
};

const SILENT: PlaybackState = { playing: false, preview: null, focus: 'none', focusAttempt: 1 };

/** iOS never ends an interruption by another music app, so a wish to hear something asks for focus anew. */
const insist = (state: PlaybackState): PlaybackState =>
  state.focus === 'interrupted' ? { ...state, focus: 'none', focusAttempt: state.focusAttempt + 1 } : state;

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: SILENT,
  reducers: {
    played: (state) => ({ ...insist(state), playing: true, preview: null }),
    paused: () => SILENT,
    previewed: (state, { payload }: PayloadAction<Preview>) => ({ ...insist(state), preview: payload }),
    previewEnded: (state) => (state.playing ? { ...state, preview: null } : SILENT),
    focusGranted(state) {
      if (state.focus === 'none') state.focus = 'held';
    },
    focusChanged(state, { payload: change }: PayloadAction<FocusChange>): PlaybackState {
      const wantsSound = state.playing || state.preview !== null;
      if (!wantsSound || change === 'loss' || change === 'outputLost') return SILENT;
      if (change === 'regain') return { ...state, focus: 'held' };
      return {
        ...state,
        focus: change === 'duck' && state.focus !== 'interrupted' ? 'ducked' : 'interrupted',
      };
    },
  },
});

export const { played, paused, previewed, previewEnded, focusGranted, focusChanged } = playbackSlice.actions;

import { createSelector } from '@reduxjs/toolkit';
import type { Day } from 'date-fns';

import { recentWeeks } from '@/engine/review/progress';
import { DEFAULT_SOUNDSCAPE, findSoundscape } from '@/engine/soundscapes';

import type { RootState } from '../types';

export const selectSettings = (state: RootState) => state.saved.settings;

export const selectLanguage = (state: RootState) => selectSettings(state).language;

export const selectMixes = (state: RootState) => state.saved.mixes;

export const selectSoundscape = createSelector(
  [(state: RootState) => selectSettings(state).lastSoundscapeRef, selectMixes],
  (ref, mixes) => findSoundscape(ref, mixes) ?? DEFAULT_SOUNDSCAPE,
);

/** The finished trips that have been read so far, newest first. */
export const selectTrips = createSelector([(state: RootState) => state.saved.trips], (trips) =>
  trips.filter(({ status }) => status === 'completed'),
);

/** The saved mix that is open in the Mixer. */
export const selectDraftMix = (state: RootState) =>
  selectMixes(state).find(({ id }) => id === state.draft.current.mixId);

export const selectWeeks = createSelector(
  [
    selectTrips,
    (state: RootState) => state.device.todayMs,
    (_state: RootState, weekStartsOn: Day) => weekStartsOn,
  ],
  recentWeeks,
);

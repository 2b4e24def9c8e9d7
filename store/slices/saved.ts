import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { defaultSettings } from '@/engine/settings';

import type { SavedData } from '../persistence/vault';

/** `ready` and `tripsReady` say that reading has been tried, and `unread` that it failed for the settings or the mixes. */
type SavedState = SavedData & { ready: boolean; tripsReady: boolean; unread: boolean };

const initialState: SavedState = {
  settings: defaultSettings({ languageTags: [], region: null }),
  mixes: [],
  trips: [],
  hasOlderTrips: false,
  ready: false,
  tripsReady: false,
  unread: false,
};

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    savedChanged: (state, { payload }: PayloadAction<Partial<SavedState>>) =>
      void Object.assign(state, payload),
  },
});

export const { savedChanged } = savedSlice.actions;

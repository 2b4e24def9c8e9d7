import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tone } from '@/constants/colors';

type Notice = { tone: Tone; text: string };

/** Notices wait here until there is a screen to show them on. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    notify: {
      prepare: (tone: Tone, text: string) => ({ payload: { tone, text } }),
      reducer(state, { payload }: PayloadAction<Notice>) {
        if (!state.some(({ text }) => text === payload.text)) state.push(payload);
      },
    },
    noticesShown: (state, { payload: count }: PayloadAction<number>) => state.slice(count),
  },
});

export const { notify, noticesShown } = noticesSlice.actions;

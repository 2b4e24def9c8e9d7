import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coach } from '@/engine/coach/cues';
import type { Drive } from '@/engine/drive/drive';
import type { Trip } from '@/engine/drive/types';

export type Recording = Pick<Trip, 'id' | 'source'> & { startUptimeMs: number; drive: Drive; coach: Coach };

type LiveState = {
  /** From Start drive until the drive ends, whether or not it can be scored. A trip that the car began has none. */
  requested: boolean;
  recording: Recording | null;
  /** Whether the car was standing when its speed was last known. */
  standing: boolean;
  /** A trip that has just ended, until its summary has been opened. */
  finishedTripId: string | null;
};

const initialState: LiveState = { requested: false, recording: null, standing: false, finishedTripId: null };

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    driveRequested: (state) => void (state.requested = true),
    recorded(state, { payload }: PayloadAction<Recording>) {
      state.recording = payload;
      state.finishedTripId = null;
    },
    standingChanged: (state, { payload }: PayloadAction<boolean>) => void (state.standing = payload),
    driveEnded: ({ standing }, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      standing,
      finishedTripId: payload,
    }),
    summaryOpened: (state) => void (state.finishedTripId = null),
  },
});

export const { driveRequested, recorded, standingChanged, driveEnded, summaryOpened } = liveSlice.actions;

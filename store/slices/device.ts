import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Connection } from '@/engine/car/types';
import type { LocationStatus } from '@/engine/drive/access';

export type Provider = 'foreground' | 'background' | 'car';

type DeviceState = {
  connection: Connection;
  inFront: boolean;
  /** The start of the day on which Trips was last opened. */
  todayMs: number;
  /** Null until the system has answered. */
  location: LocationStatus | null;
  /** The step of asking for location that is on screen: a system prompt, or our explanation between the two. */
  asking: 'foreground' | 'explanation' | 'background' | null;
  /** Sources of speed that turned out to have none. */
  unavailable: Provider[];
};

const initialState: DeviceState = {
  connection: 'none',
  inFront: true,
  todayMs: 0,
  location: null,
  asking: null,
  unavailable: [],
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) =>
      void Object.assign(state, payload),
    locationChecked(state, { payload }: PayloadAction<LocationStatus>) {
      if (shallowEqual(state.location, payload)) return;
      state.location = payload;
      state.unavailable = [];
    },
    providerFailed: (state, { payload }: PayloadAction<Provider>) => void state.unavailable.push(payload),
  },
});

export const { deviceChanged, locationChecked, providerFailed } = deviceSlice.actions;

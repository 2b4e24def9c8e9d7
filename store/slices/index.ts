import { combineSlices } from '@reduxjs/toolkit';

import { deviceSlice } from './device';
import { draftSlice } from './draft';
import { liveSlice } from './live';
import { noticesSlice } from './notices';
import { playbackSlice } from './playback';
import { savedSlice } from './saved';

export const rootReducer = combineSlices(
  deviceSlice,
  draftSlice,
  liveSlice,
  noticesSlice,
  playbackSlice,
  savedSlice,
);

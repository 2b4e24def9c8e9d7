import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { RESTING_CALM } from '@/constants/drive';
import type { World } from '@/constants/sounds';
import { TYPICAL_CALM } from '@/engine/drive/calm';
import { conditionsOf } from '@/engine/drive/drive';
import type { Layer } from '@/engine/mix/types';
import { mixGains, worldGains } from '@/engine/sound/gains';
import type { Conditions, LayerGains } from '@/engine/sound/types';

import type { RootState } from '../types';
import { selectDrive, selectPreviewedWeather } from './live';
import { selectSettings, selectSoundscape } from './saved';

export const selectWantsSound = ({ playback }: RootState) => playback.playing || playback.preview !== null;

export const selectAudible = ({ playback }: RootState) =>
  playback.focus === 'held' || playback.focus === 'ducked';

/** Whether what plays is what the Mixer shows. */
export function selectDraftHeard(state: RootState): boolean {
  const { playback, draft } = state;
  const isActiveMix = !draft.current.unsaved && draft.current.mixId === selectSoundscape(state).id;
  return playback.preview === 'draft' || (playback.playing && isActiveMix);
}

export function selectCoachMaySpeak(state: RootState): boolean {
  const { coachEnabled } = state.playback.preview === 'draft' ? state.draft.current : selectSoundscape(state);
  return coachEnabled && state.playback.focus === 'held' && selectSettings(state).coachVolume > 0;
}

function selectConditions(state: RootState): Conditions | null {
  const drive = selectDrive(state);
  if (drive) return conditionsOf(drive);
  const weather = selectPreviewedWeather(state);
  return weather && { calm: TYPICAL_CALM[weather], accel: 0 };
}

const gainsOf = lruMemoize(
  (source: World | Layer[], conditions: Conditions | null): LayerGains =>
    typeof source === 'string'
      ? worldGains(source, conditions ?? { calm: RESTING_CALM, accel: 0 })
      : mixGains(source, conditions),
  { equalityCheck: shallowEqual, resultEqualityCheck: shallowEqual },
);

/** What plays, or would if the sound were on. */
export function selectGains(state: RootState): LayerGains {
  const { mix, world } = selectSoundscape(state);
  const source = state.playback.preview === 'draft' ? state.draft.current.layers : (mix?.layers ?? world);
  return gainsOf(source, selectConditions(state));
}

import loops from '@/assets/sounds/loops.json';
import { combinedGain, fromDb, gainEntries, mapGains } from './levels';
import type { LayerGains } from './types';

/** The files are at −24 LUFS, so nothing plays above −17.3. */
const MAX_COMBINED_GAIN = fromDb(6.7);

/** Counted on the mono files. Spreading them over two channels takes off a further 0.7 dB or more. */
const MAX_PEAK = 1;

/** Unrelated sounds do not peak together, so their peaks add as powers do. */
const likelyPeak = (gains: LayerGains) =>
  Math.hypot(...gainEntries(gains).map(([sound, gain]) => gain * loops[sound].peak));

/** Lowers all layers alike, by no more than keeps them from being too loud or clipping. */
export function trim(gains: LayerGains): LayerGains {
  const scale = Math.min(1, MAX_COMBINED_GAIN / combinedGain(gains), MAX_PEAK / likelyPeak(gains));
  return mapGains(gains, (gain) => gain * scale);
}

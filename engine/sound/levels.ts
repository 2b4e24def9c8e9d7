import type { SoundId } from '@/constants/sounds';
import type { LayerGains } from './types';

export const fromDb = (db: number) => 10 ** (db / 20);

export const gainEntries = (gains: LayerGains) => Object.entries(gains) as [SoundId, number][];

export const mapGains = (gains: LayerGains, change: (gain: number, sound: SoundId) => number): LayerGains =>
  Object.fromEntries(gainEntries(gains).map(([sound, gain]) => [sound, change(gain, sound)]));

/** The gain at which one sound would be as loud as these together. The files are equally loud. */
export const combinedGain = (gains: LayerGains) => Math.hypot(...Object.values(gains));

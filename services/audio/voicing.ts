import type { SoundId } from '@/constants/sounds';

/** An unbroken sound that surrounds the listener. */
export type BedVoicing = {
  kind: 'bed';
  /** How far its speed strays from 1, either way. */
  drift: number;
  /** Seconds by which the right side trails the left. Negative: the left trails. */
  lagS: number;
};

/** Calls, strikes or rolls with rests between them, each from its own direction. */
export type PhraseVoicing = {
  kind: 'phrases';
  drift: number;
  /** The longest silence added at a rest. Most are much shorter. */
  gapS: number;
};

/** Noise can stray far in speed unnoticed. Pitched sounds cannot, and chimes must stay in tune. */
export const VOICINGS: Record<SoundId, BedVoicing | PhraseVoicing> = {
  birds: { kind: 'phrases', drift: 0.04, gapS: 3 },
  streams: { kind: 'bed', drift: 0.08, lagS: 0.037 },
  rain: { kind: 'bed', drift: 0.08, lagS: -0.031 },
  thunder: { kind: 'phrases', drift: 0.2, gapS: 7 },
  wind: { kind: 'bed', drift: 0.25, lagS: 0.11 },
  seagulls: { kind: 'phrases', drift: 0.06, gapS: 5 },
  gentle_waves: { kind: 'bed', drift: 0.18, lagS: 0.043 },
  crashing_waves: { kind: 'bed', drift: 0.18, lagS: -0.083 },
  ocean: { kind: 'bed', drift: 0.18, lagS: 0.127 },
  sea_breeze: { kind: 'bed', drift: 0.18, lagS: -0.097 },
  windchimes: { kind: 'phrases', drift: 0, gapS: 4 },
  waterfall: { kind: 'bed', drift: 0.06, lagS: -0.071 },
  crickets: { kind: 'bed', drift: 0.02, lagS: 0.173 },
  ice_creak: { kind: 'phrases', drift: 0.12, gapS: 5 },
  blizzard: { kind: 'bed', drift: 0.15, lagS: -0.139 },
};

import type { World } from '@/constants/sounds';
import { fromDb } from './levels';
import type { Conditions, LayerGains } from './types';
import { OFF, WORLD_CURVES, type Curve } from './worlds';

const GUST_FROM_MPS2 = 1;
const FULL_GUST_MPS2 = 3;
const FULL_GUST_GAIN = 1.6;

function levelAt(curve: Curve, calm: number): number {
  const above = curve.findLast(([at]) => at >= calm);
  const below = curve.find(([at]) => at < calm);
  if (!above || !below) return (above ?? below)?.[1] ?? OFF;
  return above[1] + ((below[1] - above[1]) * (above[0] - calm)) / (above[0] - below[0]);
}

function gustGain(accel: number): number {
  const force = Math.abs(accel);
  return force < GUST_FROM_MPS2 ? 0 : FULL_GUST_GAIN * Math.min(force / FULL_GUST_MPS2, 1);
}

/** A world's layers at a calm, with the gust that an acceleration raises, before any trim. */
export function weatherGains(world: World, { calm, accel }: Conditions): LayerGains {
  const gains: LayerGains = Object.fromEntries(
    Object.entries(WORLD_CURVES[world]).map(([sound, curve]) => {
      const db = levelAt(curve, calm);
      return [sound, db > OFF ? fromDb(db) : 0];
    }),
  );
  return { ...gains, wind: (gains.wind ?? 0) + gustGain(accel) };
}

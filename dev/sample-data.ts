import { randomLcg } from 'd3-random';

import type { SoundId } from '@/constants/sounds';
import type { SpeedSample, Trip } from '@/engine/drive/types';
import { allLayers } from '@/engine/mix/layers';
import type { Mix } from '@/engine/mix/types';
import { DEFAULT_SOUNDSCAPE, SOUNDSCAPES } from '@/engine/soundscapes';

import { replayTrip } from './replay-trip';
import { brisk, ease, follow, stamp, type Leg } from './routes';

const HOUR_MS = 3_600_000;

const RECIPES: [string, [SoundId, number][]][] = [
  [
    'Rainy commute',
    [
      ['rain', 70],
      ['thunder', 25],
      ['streams', 35],
    ],
  ],
  [
    'Coast road',
    [
      ['gentle_waves', 65],
      ['seagulls', 30],
      ['sea_breeze', 40],
    ],
  ],
  [
    'Alpine evening',
    [
      ['crickets', 45],
      ['windchimes', 35],
      ['waterfall', 30],
      ['wind', 15],
    ],
  ],
  [
    'Dawn chorus',
    [
      ['birds', 80],
      ['streams', 30],
    ],
  ],
];

export function sampleMixes(): Mix[] {
  return RECIPES.map(([name, volumes], index) => {
    const savedAt = new Date(Date.UTC(2026, 0, 10 - index)).toISOString();
    return {
      id: `sample-mix-${index}`,
      name,
      layers: allLayers(volumes.map(([soundId, volume]) => ({ soundId, enabled: true, volume }))),
      coachEnabled: index % 2 === 0,
      createdAt: savedAt,
      updatedAt: savedAt,
    };
  });
}

/** A made-up drive at 1 Hz. `haste` is the share of its speed changes that are harsh. */
export function inventDrive(
  startMs: number,
  seconds: number,
  haste: number,
  random: () => number,
): SpeedSample[] {
  function nextLeg(): Leg {
    const mood = random();
    const manner = mood < haste ? stamp : mood < 3 * haste ? brisk : ease;
    return {
      ...manner(Math.round(3 + random() * 22), Math.round(10 + random() * 70)),
      tunnel: random() < 0.01,
    };
  }

  const samples: SpeedSample[] = [];
  let [second, speed] = [0, 0];
  for (;;) {
    for (const { speedMps, tunnel } of follow([nextLeg()], () => speed)) {
      speed = speedMps;
      if (!tunnel) samples.push({ t: startMs + second * 1000, speedMps, accuracyM: 5 });
      if (++second > seconds) return samples;
    }
  }
}

/** Trips scored by the real engine, going back from now, by a driver who has been getting calmer. */
export function sampleTrips(nowMs: number, count: number, hoursApart: number, seed = 0.42): Trip[] {
  const random = randomLcg(seed);
  return Array.from({ length: count }, (_, index) => {
    const startMs = Math.round(
      nowMs - (1 + (index + random() * Math.min(index, 0.1)) * hoursApart) * HOUR_MS,
    );
    const samples = inventDrive(startMs, 60 * (15 + random() * 30), 0.08 + (0.25 * index) / count, random);
    const { id: soundscapeRef } = SOUNDSCAPES[index % SOUNDSCAPES.length] ?? DEFAULT_SOUNDSCAPE;
    return { ...replayTrip(samples, `sample-trip-${index}`), soundscapeRef };
  });
}

import * as fc from 'fast-check';

import { SOUND_IDS, WORLD_SOUNDS, WORLDS } from '@/constants/sounds';
import { mixGains, worldGains } from '@/engine/sound/gains';
import { combinedGain } from '@/engine/sound/levels';
import { mixWorld } from '@/engine/sound/mix-world';
import { swellTarget } from '@/engine/sound/swell';

import { layersOf, range } from './listening';

const at = (calm, accel = 0) => ({ calm, accel });

test.each([
  [null, 0.6],
  [0, 0.6],
  [7.5, 0.7],
  [15, 0.8],
  [30, 1],
  [55, 1],
])('the swell at %p m/s is %p', (speed, gain) => expect(swellTarget(speed)).toBeCloseTo(gain, 12));

describe.each(WORLDS)('the %s world', (world) => {
  test('always has its five sounds and the wind', () => {
    const sounds = new Set([...WORLD_SOUNDS[world], 'wind']);
    for (const calm of range(0, 100, 5))
      expect(new Set(Object.keys(worldGains(world, at(calm))))).toEqual(sounds);
  });

  test('follows every half point of calm, and never jumps', () => {
    for (const calm of range(0.5, 100, 0.5)) {
      const [above, below] = [worldGains(world, at(calm)), worldGains(world, at(calm - 0.5))];
      const change = Math.max(...Object.keys(above).map((sound) => Math.abs(above[sound] - below[sound])));
      expect(change).toBeGreaterThan(0.005);
      expect(change).toBeLessThan(0.07);
    }
  });

  test('raises a gust from 1 m/s², in proportion, for braking as for speeding up', () => {
    const gust = (accel) => worldGains(world, at(90, accel)).wind - worldGains(world, at(90)).wind;
    expect(gust(0.99)).toBe(0);
    expect(gust(1)).toBeGreaterThan(0);
    expect(gust(1.5)).toBeCloseTo(1.5 * gust(1));
    expect(gust(2.5)).toBeGreaterThan(gust(2));
    expect(gust(-2)).toBe(gust(2));
  });
});

test.each([
  [{ rain: 60, crickets: 30 }, 'forest'],
  [{ rain: 60, crickets: 30, waterfall: 31 }, 'mountain'],
  [{ ocean: 10 }, 'ocean'],
  [{ rain: 50, ocean: 50 }, 'forest'],
  [{ ocean: 50, blizzard: 50 }, 'forest'],
  [{}, 'forest'],
])('the mix %j takes its weather from %s', (volumes, world) =>
  expect(mixWorld(layersOf(volumes))).toBe(world),
);

describe('a mix', () => {
  const night = [...layersOf({ rain: 60, crickets: 30 }), { soundId: 'ocean', volume: 100, enabled: false }];

  test('plays exactly as saved when there is no drive', () => {
    const gains = mixGains(night, null);
    expect(Object.keys(gains)).toEqual(['rain', 'crickets']);
    expect(gains.rain).toBeCloseTo(2 * gains.crickets);
    expect(gains.rain).toBe(mixGains(layersOf({ rain: 60 }), null).rain);
  });

  test('is unchanged at perfect calm, with only the weather it may need kept ready', () => {
    expect(mixGains(night, at(100))).toEqual({ ...mixGains(night, null), wind: 0, thunder: 0 });
  });

  test('keeps its own levels while it gains the weather of its world', () => {
    const [saved, stormy] = [mixGains(night, null), mixGains(night, at(30))];
    expect(stormy.crickets).toBe(saved.crickets);
    expect(stormy.rain).toBeGreaterThan(saved.rain);
    expect(stormy.thunder).toBeGreaterThan(saved.crickets / 2);
    expect(mixGains(night, at(100, 2)).wind).toBeGreaterThan(saved.crickets / 2);
  });

  test('gets a storm in proportion to its own level', () => {
    const thunder = (volume) => mixGains(layersOf({ birds: volume }), at(10)).thunder;
    expect(thunder(10)).toBeCloseTo(thunder(40) / 4);
  });

  test('is trimmed alike in every layer, and less the quieter it is', () => {
    const all = mixGains(layersOf(Object.fromEntries(SOUND_IDS.map((sound) => [sound, 100]))), null);
    const four = mixGains(layersOf({ rain: 100, wind: 100, ocean: 100, waterfall: 50 }), null);
    expect(new Set(Object.values(all)).size).toBe(1);
    expect(four.rain).toBeCloseTo(2 * four.waterfall);
    expect(four.rain).toBeGreaterThan(all.rain);
  });

  test('has bounded gains whatever its layers and the driving', () => {
    const volumes = fc.dictionary(fc.constantFrom(...SOUND_IDS), fc.integer({ min: 0, max: 100 }));
    const conditions = fc.record({
      calm: fc.double({ min: 0, max: 100, noNaN: true }),
      accel: fc.double({ min: -8, max: 8, noNaN: true }),
    });
    fc.assert(
      fc.property(volumes, fc.option(conditions), (mix, driving) => {
        const gains = mixGains(layersOf(mix), driving);
        expect(Math.min(...Object.values(gains))).toBeGreaterThanOrEqual(0);
        expect(combinedGain(gains)).toBeLessThan(2.2);
      }),
    );
  });
});

import { CROSSFADE_S, SLIDER_FADE_S } from '@/constants/sounds';
import { worldGains } from '@/engine/sound/gains';
import { bandEnvelopes } from '@/scripts/render/measure/bands';
import { excerpt, loudness, peak, power, sideCorrelation } from '@/scripts/render/measure/level';
import { perform } from '@/scripts/render/perform';
import { renderLayers, renderWorld } from '@/scripts/render/steady';

import { gainAgainst, level, onlyHearing, range, toDb } from './listening';

const PROMINENT_DB = -9;

/** The share of the power between 100 Hz and 10 kHz that lies above 1 kHz. */
function brightness(audio) {
  const [low, high] = bandEnvelopes(audio, {
    lowHz: 100,
    highHz: 10_000,
    count: 2,
    size: 1024,
    hop: 4096,
  }).map(power);
  return high / (low + high);
}

describe.each([
  ['forest', 'birds', 'thunder'],
  ['ocean', 'seagulls', 'crashing_waves'],
  ['mountain', 'crickets', 'blizzard'],
])('the %s world', (world, life, storm) => {
  const gainsAt = (calm, accel = 0) => worldGains(world, { calm, accel });

  /** The layers worth rendering for a drop: on the move, and within 9 dB of the loudest before or after it. */
  function candidates(calm) {
    const ends = [gainsAt(calm), gainsAt(calm - 11)];
    const moved = (sound) => Math.abs(toDb(ends[1][sound] / ends[0][sound]));
    return Object.keys(ends[0])
      .filter((sound) =>
        ends.some((end) => toDb(end[sound] / Math.max(...Object.values(end))) >= PROMINENT_DB),
      )
      .filter((sound) => moved(sound) >= 4);
  }

  test('every 12-point drop moves a prominent layer by 4 dB within 3 s, while calm is already recovering', async () => {
    const calms = range(12, 100, 1);
    const unheard = new Set(calms);
    for (const sound of new Set(calms.flatMap(candidates))) {
      // Without ticks no rest is held after the first few, so the layer can be measured at any moment.
      const drops = calms
        .filter((calm) => candidates(calm).includes(sound))
        .map((calm, i) => ({ calm, atS: 30 + 3.2 * i }));
      const seconds = drops.at(-1).atS + 3;
      const score = async (player, until) => {
        const play = (calm, fadeS) => player.play({ [sound]: gainsAt(calm)[sound] }, fadeS);
        player.setSwell(1);
        for (const { calm, atS } of drops) {
          play(calm, SLIDER_FADE_S);
          for (const second of [0, 1, 2]) {
            await until(atS + second);
            play(calm - 12 + second / 2, CROSSFADE_S);
          }
          await until(atS + 3);
        }
      };
      const gain = gainAgainst(
        await renderLayers({ [sound]: 1 }, seconds, { ticks: false }),
        await perform(seconds, score, { ticks: false }),
      );
      for (const { calm, atS } of drops)
        if (Math.abs(toDb(gain(atS + 3) / gain(atS))) >= 4) unheard.delete(calm);
    }
    expect([...unheard]).toEqual([]);
  });

  test('one brisk second raises a gust that stands out, then passes', async () => {
    const windAfter = (accel) =>
      perform(
        62,
        async (player, until) => {
          player.setSwell(1);
          for (const second of range(0, 61, 1)) {
            await until(second);
            player.play(gainsAt(100, second % 6 === 2 ? accel : 0), CROSSFADE_S);
          }
        },
        { loadSound: onlyHearing('wind') },
      );
    const [still, brisk, brisker] = await Promise.all([0, 1, 2].map(windAfter));
    const gustDb = (audio, time) => toDb(gainAgainst(still, audio)(time));
    expect(gustDb(brisk, 3)).toBeGreaterThan(6);
    expect(gustDb(brisker, 3)).toBeGreaterThan(gustDb(brisk, 3) + 3);
    expect(gustDb(brisker, 4)).toBeGreaterThan(6);
    expect(gustDb(brisker, 6.1)).toBeCloseTo(0);

    const crests = range(3, 57, 6).map((time) => loudness(excerpt(brisker, time - 0.3, time + 0.7)));
    const typical = crests.sort((a, b) => a - b)[crests.length / 2];
    expect(typical).toBeGreaterThan(loudness(await renderWorld(world, 100, 20)) - 8);
  });

  test('by calm 30 its storm layer is clearly heard and its wildlife has withdrawn', async () => {
    const alone = async (sound, calm) => loudness(await renderLayers({ [sound]: gainsAt(calm)[sound] }, 40));
    expect(await alone(storm, 75)).toBe(-Infinity);
    expect(await alone(storm, 30)).toBeGreaterThan(loudness(await renderWorld(world, 30, 40)) - 9);
    expect(await alone(life, 30)).toBeLessThan((await alone(life, 100)) - 20);
  });

  test('carries over road noise in stereo when clear, and its storm is darker and at most 4 LU louder', async () => {
    const [clear, ruffled, stormy] = await Promise.all(
      [100, 85, 0].map((calm) => renderWorld(world, calm, 120)),
    );
    for (const audio of [clear, ruffled]) {
      expect(Math.abs(loudness(audio) + 20)).toBeLessThanOrEqual(2);
      expect(sideCorrelation(audio)).toBeLessThan(0.75);
      expect(sideCorrelation(audio)).toBeGreaterThan(0);
      expect(Math.abs(toDb(power(audio[0]) / power(audio[1])) / 2)).toBeLessThan(2);
    }
    expect(loudness(stormy) - loudness(clear)).toBeGreaterThan(0);
    expect(loudness(stormy) - loudness(clear)).toBeLessThanOrEqual(4);
    expect(brightness(stormy)).toBeLessThan(brightness(clear));
    expect(peak(stormy)).toBeLessThan(1);
    expect(level(clear, 0.05, 0.1)).toBeGreaterThan(0.001);
  });
});

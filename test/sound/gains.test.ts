import { CROSSFADE_S, SLIDER_FADE_S } from '@/constants/sounds';
import { swellTarget } from '@/engine/sound/swell';
import { perform } from '@/scripts/render/perform';
import { renderLayers } from '@/scripts/render/steady';

import { gainAgainst, largestStep, level, onlyHearing, OUTPUTS, range, toDb } from './listening';

describe.each(OUTPUTS)('on %s', (_, createRecorder) => {
  /** Starts a waterfall at full swell, and gives its gain at each moment of the score. */
  async function waterfallGain(seconds, score) {
    const options = () => ({ recorder: createRecorder(seconds), loadSound: onlyHearing('waterfall') });
    const audio = await perform(
      seconds,
      (player, until) => {
        player.setSwell(1);
        player.play({ waterfall: 1 }, CROSSFADE_S);
        return score(player, until);
      },
      options(),
    );
    return gainAgainst(await renderLayers({ waterfall: 1 }, seconds, options()), audio);
  }

  const expectGains = (gain, points) =>
    expect(points.map(([time]) => [time, gain(time)])).toEqual(
      points.map(([time, value]) => [time, expect.closeTo(value, 2)]),
    );

  test('the swell rests at 0.6, rises over 3 s after a long idle, holds, and settles over 6 s', async () => {
    const gain = await waterfallGain(80, async (player, until) => {
      player.setSwell(swellTarget(null));
      await until(60);
      player.setSwell(swellTarget(30));
      await until(70);
      player.setSwell(swellTarget(0));
    });
    // prettier-ignore
    expectGains(gain, [[60, 0.6], [61.5, 0.8], [63, 1], [70, 1], [73, 0.8], [76, 0.6], [80, 0.6]]);
  });

  test('the swell retargets mid-ramp without a step', async () => {
    const gain = await waterfallGain(12, async (player, until) => {
      for (const [i, speed] of [0, 30, 5, 25, 0, 15].entries()) {
        await until(i);
        player.setSwell(swellTarget(speed));
      }
    });
    expect(largestStep(range(1, 12, 0.02).map(gain))).toBeLessThan(0.005);
    expect(gain(12)).toBeCloseTo(0.8, 3);
  });

  test('the swell does not flutter on GPS jitter', async () => {
    const gain = await waterfallGain(30, async (player, until) => {
      for (const second of range(0, 29, 1)) {
        await until(second);
        player.setSwell(swellTarget(second % 2 ? 14 : 16));
      }
    });
    const gains = range(15, 30, 0.25).map(gain);
    expect(toDb(Math.max(...gains) / Math.min(...gains))).toBeLessThan(0.1);
  });

  test('ducking drops to 20% at once, and multiplies with the swell and a fade', async () => {
    const gain = await waterfallGain(12, async (player, until) => {
      await until(1);
      player.setDucked(true);
      await until(2);
      player.setSwell(0.6);
      player.play({ waterfall: 0.5 }, CROSSFADE_S);
      await until(9);
      player.setDucked(false);
    });
    // prettier-ignore
    expectGains(gain, [[1, 1], [1.08, 0.2], [5, 0.2 * 0.8 * 0.5], [9, 0.2 * 0.6 * 0.5], [10, 0.6 * 0.5]]);
  });

  test('a slider answers within 100 ms, even during a crossfade', async () => {
    const gain = await waterfallGain(5, async (player, until) => {
      await until(1);
      player.play({ waterfall: 0.1 }, CROSSFADE_S);
      await until(2);
      player.play({ waterfall: 0.4 }, SLIDER_FADE_S);
    });
    // prettier-ignore
    expectGains(gain, [[2, 0.7], [2.1, 0.4], [5, 0.4]]);
  });

  test('a layer that is left out fades over 3 s, and turns back if it is wanted again', async () => {
    const gain = await waterfallGain(12, async (player, until) => {
      await until(1);
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(2.5);
      player.play({ waterfall: 1 }, CROSSFADE_S);
      await until(7);
      player.play({ rain: 1 }, CROSSFADE_S);
    });
    // prettier-ignore
    expectGains(gain, [[2.5, 0.5], [5.5, 1], [8.5, 0.5], [10.1, 0], [12, 0]]);
    expect(largestStep(range(1, 12, 0.02).map(gain))).toBeLessThan(0.01);
  });

  test('a layer that joins fades in over 3 s', async () => {
    const joining = (fadeS) =>
      perform(
        5,
        async (player, until) => {
          player.play({ rain: 1 }, CROSSFADE_S);
          await until(1);
          player.play({ waterfall: 1 }, fadeS);
        },
        { recorder: createRecorder(5), loadSound: onlyHearing('waterfall') },
      );
    // prettier-ignore
    expectGains(gainAgainst(await joining(SLIDER_FADE_S), await joining(CROSSFADE_S)), [[1.3, 0.1], [2.5, 0.5], [4.1, 1]]);
  });

  test('play fades in from silence, and is heard within 50 ms', async () => {
    const audio = await renderLayers({ waterfall: 1 }, 3, { recorder: createRecorder(3) });
    const share = (fromS, toS) => level(audio, fromS, toS) / level(audio, 1, 3);
    expect(share(0, 0.005)).toBeLessThan(0.03);
    expect(share(0.025, 0.05)).toBeGreaterThan(0.05);
    expect(share(0.05, 0.1)).toBeLessThan(0.5);
  });

  test('pause fades to silence', async () => {
    const gain = await waterfallGain(2, async (player, until) => {
      await until(1);
      player.pause();
    });
    expect(gain(1.125)).toBeCloseTo(0.5, 1);
    expect(range(1.3, 2, 0.1).map(gain)).toEqual(Array(8).fill(0));
  });
});

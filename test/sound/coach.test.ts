import { LANGUAGES } from '@/constants/languages';
import { CROSSFADE_S, SOUND_IDS } from '@/constants/sounds';
import { mixGains } from '@/engine/sound/gains';
import { decodeClip } from '@/scripts/render/files';
import { loudness, peak } from '@/scripts/render/measure/level';
import { perform } from '@/scripts/render/perform';

import { BRAKE_CLIP, gainAgainst, layersOf, level, muted, onlyHearing, OUTPUTS } from './listening';

describe.each(OUTPUTS)('the coach on %s', (_, createRecorder) => {
  const record = (score, options) => perform(8, score, { recorder: createRecorder(8), ...options });
  const voiceLevel = async (score) => level(await record(score, { loadSound: onlyHearing() }), 0, 8);

  test('has a gain of its own, apart from the swell, and is ducked with everything else', async () => {
    const spoken = ({ volume = 100, swell = 1, ducked = false }) =>
      voiceLevel((player) => {
        player.setSwell(swell);
        player.setDucked(ducked);
        player.play({ rain: 1 }, CROSSFADE_S);
        player.speak(BRAKE_CLIP, volume);
      });
    const full = await spoken({});
    expect(full).toBeGreaterThan(0.01);
    expect((await spoken({ swell: 0.6 })) / full).toBeCloseTo(1);
    expect((await spoken({ volume: 50 })) / full).toBeCloseTo(0.5);
    expect((await spoken({ ducked: true })) / full).toBeCloseTo(0.2);
  });

  test('dips the soundscape gently while it speaks, and not at volume 0', async () => {
    const under = (volume) =>
      record(
        async (player, until) => {
          player.play({ waterfall: 1 }, CROSSFADE_S);
          await until(1);
          if (volume !== null) player.speak(BRAKE_CLIP, volume);
        },
        { loadClip: async (clip) => muted(await decodeClip(clip)) },
      );
    const plain = await under(null);
    const gain = gainAgainst(plain, await under(100));
    const endS = 1.25 + (await decodeClip(BRAKE_CLIP)).duration;
    expect(gain(1.125)).toBeCloseTo(0.75, 1);
    expect(gain(1.3)).toBeCloseTo(0.5);
    expect(gain(endS)).toBeCloseTo(0.5);
    expect(gain(endS + 0.6)).toBeCloseTo(0.75, 1);
    expect(gain(endS + 1.3)).toBeCloseTo(1);
    expect(gainAgainst(plain, await under(0))(1.5)).toBeCloseTo(1);
  });

  test.each(['hush', 'pause'])('%s cuts short a clip that is loading, waiting or playing', async (call) => {
    for (const atS of [0, 0.1, 0.6]) {
      const audio = await record(async (player, until) => {
        player.speak(BRAKE_CLIP, 100);
        await until(atS);
        player[call]();
      });
      expect(level(audio, 0, 8) > 0).toBe(atS === 0.6);
      expect(level(audio, atS + 0.05, 8)).toBe(0);
    }
  });

  test('a new clip takes the place of the last', async () => {
    const once = await voiceLevel((player) => player.speak(BRAKE_CLIP, 100));
    const replaced = await voiceLevel(async (player, until) => {
      player.speak({ language: 'fr', line: 'low_calm' }, 100);
      await until(0.1);
      player.speak({ language: 'de', line: 'praise_1' }, 100);
      player.speak(BRAKE_CLIP, 100);
    });
    expect(replaced / once).toBeCloseTo(1);
  });

  test('nothing clips with 15 layers at 100 in a gusty storm, under the coach in every language', async () => {
    const everything = layersOf(Object.fromEntries(SOUND_IDS.map((sound) => [sound, 100])));
    const seconds = 5 * LANGUAGES.length;
    const score = async (player, until) => {
      player.setSwell(1);
      player.play(mixGains(everything, { calm: 0, accel: 3 }), CROSSFADE_S);
      for (const [i, language] of LANGUAGES.entries()) {
        await until(5 * i + 1);
        player.speak({ language, line: 'low_calm' }, 100);
      }
    };
    const audio = await perform(seconds, score, { recorder: createRecorder(seconds) });
    expect(peak(audio)).toBeLessThan(0.95);
    expect(loudness(audio)).toBeGreaterThan(-20);
  });
});

import { setImmediate } from 'node:timers/promises';

import { CROSSFADE_S, SLIDER_FADE_S, SOUND_IDS, WORLDS } from '@/constants/sounds';
import { worldGains } from '@/engine/sound/gains';
import { decodeClip, decodeSound } from '@/scripts/render/files';
import { perform } from '@/scripts/render/perform';
import { createAudioGraph } from '@/services/audio/graph';
import { LOOPS } from '@/services/audio/loops';

import { BRAKE_CLIP, level, onlyHearing, range } from './listening';
import { createNativeRecorder } from './native/recorder';

const clear = (world) => worldGains(world, { calm: 100, accel: 0 });

/** Plays a score on the native stand-in. The score also gets the device. */
async function onPhone(seconds, score, { loadSound = decodeSound, ...options } = {}) {
  const device = createNativeRecorder(seconds);
  const [errors, loads] = [[], []];
  const audio = await perform(
    seconds,
    (player, until) => {
      player.onLoadError((id) => errors.push(id));
      return score(player, until, device);
    },
    { ...options, recorder: device, loadSound: (sound) => loads.push(sound) && loadSound(sound) },
  );
  return { audio, device, errors, loads, states: device.contexts.map(({ state }) => state) };
}

describe('loading', () => {
  test('preloading makes no context', async () => {
    const { states, loads } = await onPhone(1, (player) => {
      player.setSwell(0.6);
      player.preload(['rain']);
      player.hush();
      player.pause();
    });
    expect(loads).toEqual(['rain']);
    expect(states).toEqual([]);
  });

  test('a sound is decoded once while it is in use, and freed after', async () => {
    const { loads } = await onPhone(8, async (player, until) => {
      player.preload(['rain']);
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(1);
      player.pause();
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(2);
      player.preload(['wind']);
      player.play({ wind: 1 }, CROSSFADE_S);
      await until(7);
      player.play({ wind: 1, rain: 1 }, CROSSFADE_S);
    });
    expect(loads).toEqual(['rain', 'wind', 'rain']);
  });

  test('the shortest audible sound is asked for first, and starts without waiting for the rest', async () => {
    const byLength = [...SOUND_IDS].sort((a, b) => LOOPS[a].loopS - LOOPS[b].loopS);
    const [silent, first, ...rest] = byLength;
    const buffer = await decodeSound(first);
    const device = createNativeRecorder(1);
    const loadSound = jest.fn((sound) => new Promise((resolve) => sound === first && resolve(buffer)));
    const player = createAudioGraph({ ...device, loadSound, loadClip: decodeClip, random: Math.random });

    player.play({ ...Object.fromEntries(SOUND_IDS.map((sound) => [sound, 0.5])), [silent]: 0 }, CROSSFADE_S);
    await setImmediate();
    device.advanceTo(1);
    expect(loadSound.mock.calls.flat()).toEqual([first, ...rest, silent]);
    expect(level(await device.finish(), 0, 1)).toBeGreaterThan(0);
  });

  test('a sound that fails is reported once while the others play, and is tried again after a pause', async () => {
    let broken = true;
    const loadSound = (sound) =>
      broken && sound === 'rain' ? Promise.reject(new Error()) : decodeSound(sound);
    const { audio, errors, device } = await onPhone(
      5,
      async (player, until) => {
        player.preload(['rain', 'waterfall']);
        for (const second of [1, 2, 3]) {
          await until(second);
          player.play({ rain: second / 3, waterfall: 1 }, CROSSFADE_S);
        }
        broken = false;
        player.pause();
        player.play({ rain: 1, waterfall: 1 }, CROSSFADE_S);
      },
      { loadSound },
    );
    expect(errors).toEqual(['rain']);
    expect(level(audio, 2, 3)).toBeGreaterThan(0.01);
    expect(device.playingSources()).toHaveLength(2);
  });

  test('a clip that fails is reported', async () => {
    const loadClip = () => Promise.reject(new Error());
    const { errors } = await onPhone(1, (player) => player.speak(BRAKE_CLIP, 100), { loadClip });
    expect(errors).toEqual(['coach']);
  });
});

describe('pausing', () => {
  test.each([0, 1])('a pause %p s after play stops every source and the context', async (atS) => {
    const { audio, device, states } = await onPhone(4, async (player, until) => {
      player.play(clear('forest'), CROSSFADE_S);
      await until(atS);
      player.pause();
    });
    expect(level(audio, atS + 0.3, 4)).toBe(0);
    expect(device.playingSources()).toHaveLength(0);
    expect(states).toEqual(['suspended']);
  });

  test('play just as the context is being suspended is heard', async () => {
    const { audio, states } = await onPhone(3, async (player, until) => {
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(1);
      player.pause();
      await until(1.3);
      player.play({ rain: 1 }, CROSSFADE_S);
    });
    expect(level(audio, 2, 3)).toBeGreaterThan(0.01);
    expect(states).toEqual(['running']);
  });

  test('a clip plays while paused, and rendering stops again after it', async () => {
    const { audio, states } = await onPhone(6, (player) => player.speak(BRAKE_CLIP, 100));
    expect(level(audio, 0, 6)).toBeGreaterThan(0.01);
    expect(states).toEqual(['suspended']);
  });

  test('after a call that stopped the context, sound fades in with nothing left over', async () => {
    const { audio, device } = await onPhone(5, async (player, until, { contexts }) => {
      player.play({ waterfall: 1 }, CROSSFADE_S);
      await until(1);
      contexts[0].state = 'suspended';
      player.pause();
      await until(3);
      player.play({ waterfall: 1 }, CROSSFADE_S);
    });
    expect(level(audio, 3, 3.02)).toBeLessThan(0.05 * level(audio, 4, 5));
    expect(device.playingSources()).toHaveLength(1);
  });

  test('sound returns when the system stopped the context in the middle of the fade out', async () => {
    const { audio } = await onPhone(5, async (player, until, { contexts }) => {
      player.play({ waterfall: 1 }, CROSSFADE_S);
      await until(1);
      player.pause();
      await until(1.1);
      contexts[0].state = 'suspended';
      await until(3);
      player.play({ waterfall: 1 }, CROSSFADE_S);
    });
    expect(level(audio, 4, 5)).toBeGreaterThan(0.01);
  });

  test('a context that will not resume is replaced', async () => {
    const { audio, errors, states } = await onPhone(5, async (player, until, device) => {
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(1);
      player.pause();
      await until(3);
      device.refusals = 1;
      player.play({ rain: 1 }, CROSSFADE_S);
    });
    expect(states).toEqual(['closed', 'running']);
    expect(level(audio, 4, 5)).toBeGreaterThan(0.01);
    expect(errors).toEqual([]);
  });

  test('when the replacement refuses too, that is reported once, and the next start tries again', async () => {
    const { audio, errors, states } = await onPhone(6, async (player, until, device) => {
      device.refusals = Infinity;
      for (const second of [1, 2, 3]) {
        player.play({ rain: second / 3 }, CROSSFADE_S);
        await until(second);
      }
      device.refusals = 0;
      player.pause();
      player.play({ rain: 1 }, CROSSFADE_S);
    });
    expect(errors).toEqual(['output']);
    expect(states).toEqual(['closed', 'closed', 'running']);
    expect(level(audio, 5, 6)).toBeGreaterThan(0.01);
  });
});

describe('haste', () => {
  test('fast taps leave only the last soundscape playing', async () => {
    const others = SOUND_IDS.filter((sound) => !(sound in clear('ocean')));
    const { audio, device } = await onPhone(
      8,
      async (player, until) => {
        for (const tap of range(0, 20, 1)) {
          if (tap % 7 === 3) player.pause();
          player.play(clear(WORLDS[tap % 3]), CROSSFADE_S);
          if (tap % 2) await until(tap / 10);
        }
        player.play(clear('ocean'), CROSSFADE_S);
      },
      { loadSound: onlyHearing(...others) },
    );
    expect(level(audio, 1, 2)).toBeGreaterThan(0);
    expect(level(audio, 5, 8)).toBe(0);
    expect(device.playingSources()).toHaveLength(Object.keys(clear('ocean')).length);
  });

  test('a fast-forwarded drive loses no event and keeps one source for each sound', async () => {
    const { device } = await onPhone(12, async (player, until) => {
      for (const step of range(0, 3000, 1)) {
        // Bursts of 100 arrive while the audio clock stands still, between runs of 250 a second.
        if (step % 200 < 100) await until(step / 250);
        player.setSwell(0.8 + 0.2 * Math.sin(step));
        player.setDucked(step % 2 === 0);
        player.play(
          worldGains('forest', { calm: step % 101, accel: step % 3 }),
          step % 9 ? CROSSFADE_S : SLIDER_FADE_S,
        );
        player.tick();
      }
    });
    expect(device.contexts[0].droppedEvents).toBe(0);
    expect(device.contexts[0].sources).toHaveLength(5);
  });

  test('a long drive with the sound paused loses no event', async () => {
    const { audio, device } = await onPhone(102, async (player, until) => {
      player.play({ rain: 1 }, CROSSFADE_S);
      await until(1);
      player.pause();
      for (const second of range(2, 100, 1)) {
        await until(second);
        player.setSwell(0.6 + second / 250);
      }
      player.play({ rain: 1 }, CROSSFADE_S);
    });
    expect(device.contexts[0].droppedEvents).toBe(0);
    expect(level(audio, 101, 102)).toBeGreaterThan(0.01);
  });
});

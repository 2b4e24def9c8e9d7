import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createAudioGraph, type GraphOptions } from '@/services/audio/graph';
import type { AudioPlayer } from '@/services/audio/types';
import { decodeClip, decodeSound } from './files';
import { createOfflineRecorder, type Recorder, type Stereo } from './offline-context';

/** Calls the player as the app would. `until` lets audio time pass up to that second. */
type Score = (player: AudioPlayer, until: (time: number) => Promise<void>) => Promise<void> | void;

export type PerformOptions = Partial<Pick<GraphOptions, 'loadSound' | 'loadClip'>> & {
  seed?: number;
  recorder?: Recorder;
  /** False leaves the loops to run with no clock, as if it had stalled. */
  ticks?: boolean;
};

function seededRandom(seed: number) {
  let draws = 0;
  return () => createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Renders a score through the app's own graph, with a tick each second. Loading takes no audio time. */
export async function perform(seconds: number, score: Score, options: PerformOptions = {}): Promise<Stereo> {
  const { seed = 1, ticks = true, loadSound = decodeSound, loadClip = decodeClip } = options;
  const recorder = options.recorder ?? createOfflineRecorder(seconds);
  let loaded: Promise<unknown> = Promise.resolve();
  let now = 0;

  /** Loads finish in the order asked for, so that a seed always gives the same audio. */
  function inTurn<T>(load: () => Promise<T>) {
    const result = loaded.then(load);
    loaded = Promise.allSettled([result]);
    return result;
  }

  const player = createAudioGraph({
    createContext: recorder.createContext,
    loadSound: (sound) => inTurn(() => loadSound(sound)),
    loadClip: (clip) => inTurn(() => loadClip(clip)),
    random: seededRandom(seed),
  });

  /** One load's end may begin others. */
  async function finishLoading() {
    let awaited;
    while (awaited !== loaded) {
      awaited = loaded;
      await awaited;
      await setImmediate();
    }
  }

  async function until(time: number) {
    while (now < time) {
      await finishLoading();
      now = Math.min(time, Math.floor(now) + 1);
      recorder.advanceTo(now);
      if (ticks && Number.isInteger(now)) player.tick();
    }
  }

  await score(player, until);
  await until(seconds);
  return recorder.finish();
}

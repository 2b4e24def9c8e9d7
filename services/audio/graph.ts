import { RESTING_SWELL, type SoundId } from '@/constants/sounds';
import { createChannel } from '@/utils/channel';
import { createBus } from './bus';
import { createCoach } from './coach';
import type { Random } from './motion';
import { createOutput } from './output';
import { createSoundscape } from './soundscape';
import type { AudioFailure, AudioPlayer, CoachClip } from './types';
import type { Context, Decoded } from './web-audio';

const SWELL_RISE_S = 3;
const SWELL_SETTLE_S = 6;
const DUCKED_GAIN = 0.2;
const DUCK_S = 0.05;
const UNDUCK_S = 0.8;

export type GraphOptions = {
  /** Called when sound is first needed, and again if that context breaks. */
  createContext(): Context;
  loadSound(sound: SoundId): Promise<Decoded>;
  loadClip(clip: CoachClip): Promise<Decoded>;
  random: Random;
};

/**
 *     layers → swell → dip → duck → output
 *                    coach ↗
 */
export function createAudioGraph({ createContext, loadSound, loadClip, random }: GraphOptions): AudioPlayer {
  const errors = createChannel<AudioFailure>();
  const duck = createBus(1);
  const dip = createBus(1, duck);
  const swell = createBus(RESTING_SWELL, dip);
  const output = createOutput(createContext, handleOutputLost);
  const soundscape = createSoundscape({ output, bus: swell, random, loadSound, onError: errors.emit });
  const coach = createCoach({ output, bus: duck, dip, loadClip, onError: () => errors.emit('coach') });
  let rebuilt = false;

  /** Each start gets one new context, so that a dead output is not tried without end. */
  function handleOutputLost() {
    if (rebuilt) {
      soundscape.giveUp();
      return errors.emit('output');
    }
    rebuilt = true;
    soundscape.restart();
  }

  return {
    preload: soundscape.preload,
    play: soundscape.play,
    tick: soundscape.tick,
    pause() {
      rebuilt = false;
      coach.hush();
      soundscape.pause();
    },
    setSwell: (gain) => swell.moveTo(gain, gain > swell.value() ? SWELL_RISE_S : SWELL_SETTLE_S),
    setDucked: (ducked) => (ducked ? duck.moveTo(DUCKED_GAIN, DUCK_S) : duck.moveTo(1, UNDUCK_S)),
    speak: (clip, volume) => void coach.speak(clip, volume),
    hush: coach.hush,
    onLoadError: errors.subscribe,
  };
}

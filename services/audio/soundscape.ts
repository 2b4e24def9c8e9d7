import { SOUND_IDS, type SoundId } from '@/constants/sounds';
import type { LayerGains } from '@/engine/sound/types';
import { createBank } from './bank';
import type { Bus } from './bus';
import { startLayer, type LoopingLayer } from './layer';
import { LOOPS } from './loops';
import type { Random } from './motion';
import type { Output } from './output';
import type { Decoded } from './web-audio';

const FADE_IN_S = 0.2;
const FADE_OUT_S = 0.25;

/** Wind rises in this share of a fade and dies away over all of it, so one brisk second is a gust. */
const GUST_RISE = 0.4;

const QUICKEST_FIRST = [...SOUND_IDS].sort((a, b) => LOOPS[a].loopS - LOOPS[b].loopS);

type Options = {
  output: Output;
  bus: Bus;
  random: Random;
  loadSound(sound: SoundId): Promise<Decoded>;
  onError(sound: SoundId): void;
};

/** A sound in use. It has no layer while it loads, or if it failed to. */
type Slot = { layer?: LoopingLayer };

/** Keeps one looping layer for each sound in use, at the gain last asked for. */
export function createSoundscape({ output, bus, random, loadSound, onError }: Options) {
  const bank = createBank(loadSound);
  const slots = new Map<SoundId, Slot>();
  let gains: LayerGains = {};
  let preloaded: SoundId[] = [];

  const freeUnused = () => bank.keepOnly([...preloaded, ...slots.keys()]);

  /** Those that will be heard come first. */
  const wanted = () => [
    ...QUICKEST_FIRST.filter((sound) => gains[sound]),
    ...QUICKEST_FIRST.filter((sound) => gains[sound] === 0),
  ];

  async function enter(sound: SoundId, fadeS: number) {
    const slot: Slot = {};
    slots.set(sound, slot);
    try {
      const buffer = await bank.load(sound);
      if (slots.get(sound) !== slot) return;
      slot.layer = startLayer(sound, output.addTrack({ buffer, bus, gain: 0 }), random);
      slot.layer.level.moveTo(gains[sound] ?? 0, fadeS);
    } catch {
      if (slots.get(sound) === slot) onError(sound);
    }
  }

  /** A layer on its way out keeps its slot until it is silent, so that it can be called back. */
  function dropFaded() {
    for (const [sound, { layer }] of slots) {
      if (sound in gains || layer?.level.value()) continue;
      layer?.fadeOut(0);
      slots.delete(sound);
      freeUnused();
      if (slots.size === 0) output.hold(false);
    }
  }

  function play(next: LayerGains, fadeS: number) {
    const entryS = slots.size === 0 ? FADE_IN_S : fadeS;
    for (const [sound, { layer }] of slots) {
      const gain = next[sound] ?? 0;
      const gusting = sound === 'wind' && gain > (gains.wind ?? 0);
      if (gain !== (gains[sound] ?? 0)) layer?.level.moveTo(gain, gusting ? fadeS * GUST_RISE : fadeS);
    }
    gains = next;
    const joining = wanted().filter((sound) => !slots.has(sound));
    for (const sound of joining) void enter(sound, entryS);
    if (joining.length > 0) output.hold(true);
    dropFaded();
    freeUnused();
  }

  function pause() {
    slots.forEach(({ layer }) => layer?.fadeOut(FADE_OUT_S));
    slots.clear();
    gains = {};
    output.hold(false);
  }

  return {
    play,
    pause,
    preload(sounds: SoundId[]) {
      preloaded = sounds;
      freeUnused();
      for (const sound of QUICKEST_FIRST) if (sounds.includes(sound)) void bank.load(sound);
    },
    tick() {
      dropFaded();
      slots.forEach(({ layer }) => layer?.planAhead());
    },
    /** Starts whatever was playing afresh. */
    restart() {
      slots.clear();
      play(gains, FADE_IN_S);
    },
    /** Counts every sound in use as failed. */
    giveUp() {
      for (const sound of slots.keys()) slots.set(sound, {});
    },
  };
}

import { createChannel } from '@/utils/channel';

/** An audio player that makes no sound, and records what it was told. */
export function createRecordingAudio() {
  const errors = createChannel();
  const audio = {
    /** The gains that play now, or null in silence. */
    layers: null,
    fadeS: null,
    swell: null,
    ducked: false,
    preloaded: [],
    spoken: [],
    hushes: 0,
    lines: () => audio.spoken.map(({ line }) => line),
    failToLoad: errors.emit,

    preload: (sounds) => void (audio.preloaded = sounds),
    play: (layers, fadeS) => void Object.assign(audio, { layers, fadeS }),
    pause: () => void (audio.layers = null),
    setSwell: (gain) => void (audio.swell = gain),
    setDucked: (ducked) => void (audio.ducked = ducked),
    speak: (clip, volume) => void audio.spoken.push({ ...clip, volume }),
    hush: () => void audio.hushes++,
    tick() {},
    onLoadError: errors.subscribe,
  };
  return audio;
}

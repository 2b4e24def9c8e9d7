import { OfflineAudioContext } from 'node-web-audio-api';
import { SAMPLE_RATE } from '@/constants/sounds';
import type { Context, Source } from '@/services/audio/web-audio';

import { collectAutomation } from './automation';

export type Stereo = [left: Float32Array, right: Float32Array];

/** A context whose clock moves only when told to, and the audio that it made. */
export type Recorder = {
  createContext(): Context;
  advanceTo(time: number): void;
  finish(): Promise<Stereo>;
};

/**
 * Lets the graph schedule a whole performance against a hand-moved clock, then renders it in one go.
 * node-web-audio-api registers `suspend` on another thread, so stepping with that would be a race.
 */
export function createOfflineRecorder(seconds: number): Recorder {
  const offline = new OfflineAudioContext(2, Math.ceil(seconds * SAMPLE_RATE), SAMPLE_RATE);
  const endings = new Map<Source, number>();
  const automations: { commit(): void }[] = [];

  function createBufferSource(): Source {
    const node = offline.createBufferSource();
    const [start, stop] = [node.start.bind(node), node.stop.bind(node)];
    return Object.assign(node, {
      start(time: number, offset = 0) {
        start(time, offset);
        if (!node.loop) endings.set(node, time + (node.buffer?.duration ?? 0));
      },
      stop(time: number) {
        stop(time);
        endings.set(node, Math.min(time, endings.get(node) ?? time));
      },
    });
  }

  function createGain() {
    const node = offline.createGain();
    const gain = collectAutomation(node.gain);
    automations.push(gain);
    // Nothing is rendered yet, so a real disconnection would take away the node's past as well.
    return Object.defineProperties(node, { gain: { value: gain }, disconnect: { value: () => {} } });
  }

  const context = {
    currentTime: 0,
    state: 'running',
    destination: offline.destination,
    createBufferSource,
    createGain,
    createStereoPanner: () => offline.createStereoPanner(),
    createDelay: () => offline.createDelay(),
    resume: async () => {},
    suspend: async () => {},
    close: async () => {},
  };

  return {
    createContext: () => context,
    advanceTo(time) {
      const due = [...endings].filter(([, end]) => end <= time).sort((a, b) => a[1] - b[1]);
      for (const [source, end] of due) {
        endings.delete(source);
        context.currentTime = end;
        source.onEnded?.({});
      }
      context.currentTime = time;
    },
    async finish() {
      automations.forEach((automation) => automation.commit());
      const audio = await offline.startRendering();
      // The arrays from `getChannelData` do not outlive their native buffer.
      return [audio.getChannelData(0).slice(), audio.getChannelData(1).slice()];
    },
  };
}

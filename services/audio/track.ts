import type { Bus } from './bus';
import { createFader, type Fader } from './fader';
import type { Context, Decoded, Source } from './web-audio';

/** One source and its level. The caller wires `source` to `level.node`, and starts it. */
export type Track = {
  context: Context;
  source: Source;
  level: Fader;
  /** Fades, stops, and only then disconnects: natively a source is freed once it has rendered its end. */
  fadeOut(seconds: number): void;
  /** Leaves the graph now, for a context that will never render again. */
  abandon(): void;
};

export type TrackOptions = {
  buffer: Decoded;
  bus: Bus;
  gain: number;
  /** Called once, when the track has left the graph for any reason. */
  onGone?(): void;
};

export function createTrack(context: Context, { buffer, bus, gain, onGone }: TrackOptions): Track {
  const source = context.createBufferSource();
  source.buffer = buffer;
  const level = createFader(context, gain);
  const detach = bus.attach(context, level.node);
  let phase: 'playing' | 'fading' | 'gone' = 'playing';

  function leave() {
    if (phase === 'gone') return;
    phase = 'gone';
    // The native library holds the callback, and through it the source's copy of the buffer.
    source.onEnded = null;
    detach();
    onGone?.();
  }

  function fadeOut(seconds: number) {
    if (phase !== 'playing') return;
    phase = 'fading';
    // A context that the system has stopped, for a call say, would play the fade when it next starts.
    const fadeS = context.state === 'running' ? seconds : 0;
    level.moveTo(0, fadeS);
    source.stop(context.currentTime + fadeS);
  }

  source.onEnded = leave;
  return { context, source, level, fadeOut, abandon: leave };
}

import { SAMPLE_RATE } from '@/constants/sounds';
import { fromDb } from '@/engine/sound/levels';

export type Signal = Float32Array;

export const TAU = 2 * Math.PI;

export { fromDb };
export const toDb = (gain: number) => 20 * Math.log10(gain);
export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
export const wrap = (value: number, period: number) => ((value % period) + period) % period;
export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
export const total = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export const duration = (signal: Signal) => signal.length / SAMPLE_RATE;
export const energy = (signal: Signal) => signal.reduce((sum, value) => sum + value * value, 0);
export const rms = (signal: Signal) => Math.sqrt(energy(signal) / signal.length);
export const peak = (signal: Signal) => signal.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
export const scale = (signal: Signal, gain: number): Signal => signal.map((value) => value * gain);

/** Samples `valueAt` in order of time, so it may keep state such as a phase. */
export function sample(seconds: number, valueAt: (t: number) => number): Signal {
  const signal = new Float32Array(toSamples(seconds));
  for (let i = 0; i < signal.length; i++) signal[i] = valueAt(i / SAMPLE_RATE);
  return signal;
}

export const silence = (seconds: number): Signal => new Float32Array(toSamples(seconds));

export const modulate = (signal: Signal, gainAt: (t: number) => number): Signal =>
  signal.map((value, i) => value * gainAt(i / SAMPLE_RATE));

/** Adds `event` into `target`. What runs off either end wraps round, which keeps a loop periodic. */
export function addAt(target: Signal, event: Signal, atS: number, gain = 1) {
  let at = wrap(toSamples(atS), target.length);
  for (let i = 0; i < event.length; i++) {
    target[at]! += event[i]! * gain;
    if (++at === target.length) at = 0;
  }
}

/** Reads `seconds` of a loop from `fromS`, going round as often as needed. */
export function readLoop(loop: Signal, fromS: number, seconds: number): Signal {
  const from = toSamples(fromS);
  return silence(seconds).map((_, i) => loop[wrap(from + i, loop.length)]!);
}

export type Layer = readonly [levelDb: number, signal: Signal];

/** Sums layers, each brought to its own mean level. */
export function mix(...layers: Layer[]): Signal {
  const sum = new Float32Array(Math.max(...layers.map(([, signal]) => signal.length)));
  for (const [levelDb, signal] of layers) addAt(sum, signal, 0, fromDb(levelDb) / rms(signal));
  return sum;
}

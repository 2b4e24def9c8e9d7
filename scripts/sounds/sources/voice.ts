import { createNoise2D } from 'simplex-noise';

import { SAMPLE_RATE } from '@/constants/sounds';

import { ease } from '../dsp/curves';
import type { Random } from '../dsp/random';
import { addAt, fromDb, sample, silence, TAU, total, type Signal } from '../dsp/signal';

export type Note = {
  /** Pitches that the note glides through, evenly spaced in time. */
  hz: readonly number[];
  seconds: number;
  /** The silence after it. */
  gapS: number;
  gain?: number;
  /** A fast, regular swing of pitch, heard as a trill or a buzz. */
  warble?: { hz: number; depth: number };
  /** How hoarse the voice is through the note, from 0 to 1, evenly spaced in time. */
  rasp?: readonly number[];
};

export type Throat = {
  harmonics: number;
  /** The strength of a harmonic, counted from 1, when it lies at `hz`. */
  gainOf: (harmonic: number, hz: number, rasp: number) => number;
  /** How unsteady the voice is: its rate, its share of the pitch, and its depth in level. */
  tremor: { hz: number; pitch: number; db: number };
  /** The share of a note that it takes to reach full breath. */
  attack: number;
};

export type Song = (random: Random) => Note[];

const HIGHEST_HZ = 0.47 * SAMPLE_RATE;

/** A Catmull-Rom curve through `points`, since muscles never change pitch at a corner. */
function glide(points: readonly number[], progress: number): number {
  const place = progress * (points.length - 1);
  const i = Math.floor(place);
  const x = place - i;
  const b = points[i]!;
  const a = points[i - 1] ?? b;
  const c = points[i + 1] ?? b;
  const d = points[i + 2] ?? c;
  return b + (x / 2) * (c - a + x * (2 * a - 5 * b + 4 * c - d + x * (3 * (b - c) + d - a)));
}

function utter(random: Random, { harmonics, gainOf, tremor, attack }: Throat, note: Note): Signal {
  const noise = createNoise2D(random.unit);
  const shake = (t: number, lane: number) =>
    noise(t * tremor.hz, lane) + noise((t * tremor.hz) / 6, lane + 10);
  let phase = 0;
  return sample(note.seconds, (t) => {
    const progress = t / note.seconds;
    const swing = note.warble ? Math.sin(TAU * note.warble.hz * t) : 0;
    const rasp = note.rasp ? glide(note.rasp, progress) : 0;
    const wobble = tremor.pitch * (1 + 3 * rasp) * shake(t, 0.5);
    const hz = glide(note.hz, progress) * (1 + wobble + (note.warble?.depth ?? 0) * swing);
    phase += (TAU * hz) / SAMPLE_RATE;
    const breath = ease(progress / attack) * ease((1 - progress) / 0.35);
    let value = 0;
    for (let n = 1; n <= harmonics && n * hz < HIGHEST_HZ; n++) {
      // A voice is brightest at full breath.
      value += gainOf(n, n * hz, rasp) * breath ** (1 + n / 10) * Math.sin(n * phase + n * n);
    }
    return value * (1 + 0.4 * swing) * fromDb(tremor.db * (1 + rasp) * shake(t, 20.5));
  });
}

export function sing(random: Random, throat: Throat, notes: readonly Note[]): Signal {
  const phrase = silence(total(notes.map(({ seconds, gapS }) => seconds + gapS)));
  let atS = 0;
  for (const note of notes) {
    addAt(phrase, utter(random, throat, note), atS, (note.gain ?? 1) * random.gain(1.2));
    atS += note.seconds + note.gapS;
  }
  return phrase;
}

export const transpose = (note: Note, ratio: number): Note => ({
  ...note,
  hz: note.hz.map((hz) => hz * ratio),
});

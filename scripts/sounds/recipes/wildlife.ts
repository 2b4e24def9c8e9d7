import type { Loop } from '../dsp/loop';
import { mix, type Signal } from '../dsp/signal';
import { CLIFFS, MEADOW, outdoors, WOOD } from '../dsp/space';
import { slots } from '../dsp/timing';
import { stillAir } from '../sources/air';
import { FAR, flock, MIDDLE, NEAR, type Caller } from '../sources/flock';
import { chuckle, gullThroat, kyow, longCall, mew } from '../sources/gulls';
import { chorus, FIELD_CRICKET, GROUND_CRICKET, TREE_CRICKET } from '../sources/insects';
import {
  blackbird,
  chaffinch,
  chiffchaff,
  robin,
  SONGBIRD,
  songThrush,
  willowWarbler,
} from '../sources/songbirds';
import { sing, transpose, type Song } from '../sources/voice';

const songbird =
  (song: Song): Caller =>
  (random) =>
    sing(random, SONGBIRD, song(random));

const gull =
  (call: Song): Caller =>
  (random) => {
    const pitch = random.vary(0.12);
    const notes = call(random).map((note) => transpose(note, pitch));
    return sing(random, gullThroat(random), notes);
  };

/** Six woodland species, near and far. */
export function birds(loop: Loop): Signal {
  const songs = flock(loop, WOOD, slots(loop, 10, 0.35), 1, [
    { distance: NEAR, callers: [blackbird, robin, willowWarbler, blackbird, robin].map(songbird) },
    { distance: MIDDLE, callers: [chaffinch, songThrush, songThrush].map(songbird) },
    { distance: FAR, callers: [chiffchaff, blackbird, robin].map(songbird) },
    { distance: FAR, callers: [willowWarbler, chaffinch, blackbird, songThrush].map(songbird) },
  ]);
  const deepWood = flock(loop, WOOD, slots(loop, 17, 0.3), 0, [
    { distance: FAR, callers: [robin, chaffinch, robin, willowWarbler].map(songbird) },
    { distance: FAR, callers: [songThrush, chiffchaff, robin].map(songbird) },
  ]);
  return mix([0, songs], [-25, deepWood], [-22, stillAir(loop)]);
}

/** Herring gulls along a cliff. */
export function seagulls(loop: Loop): Signal {
  const cries = flock(loop, CLIFFS, slots(loop, 8, 0.3), 1.2, [
    { distance: NEAR, callers: [kyow, longCall, mew, kyow, longCall].map(gull) },
    { distance: MIDDLE, callers: [longCall, kyow, chuckle, mew].map(gull) },
    { distance: FAR, callers: [mew, kyow, longCall].map(gull) },
  ]);
  return mix([0, cries], [-23, stillAir(loop)]);
}

/** A summer meadow at night: a few field crickets close by, and a haze of others behind them. */
export function crickets(loop: Loop): Signal {
  const distant = mix(
    [0, chorus(loop, FIELD_CRICKET, 16)],
    [-9, chorus(loop, TREE_CRICKET, 8)],
    [-6, chorus(loop, GROUND_CRICKET, 8)],
  );
  return mix(
    [0, outdoors(loop, MEADOW, -10, chorus(loop, FIELD_CRICKET, 3))],
    [-6, outdoors(loop, WOOD, 6, distant)],
    [-15, stillAir(loop)],
  );
}

import { shownCalm, weatherOf } from '@/engine/drive/calm';
import { unbrokenRuns } from '@/engine/drive/calm-series';
import { feedSample, hasSignal, noteUnlock, passTime, startAfresh, startDrive } from '@/engine/drive/drive';
import { overallScore, scorePillars } from '@/engine/drive/score';
import { closeTrip, tripSoFar } from '@/engine/drive/trip';

import { steady } from '../support/launch';

const at = (seconds, speedMps, accuracyM = null) => ({ t: Math.round(seconds * 1000), speedMps, accuracyM });
const car = (speeds, from = 0) => speeds.map((speed, index) => at(from + index, speed));
const phone = (speeds) => speeds.map((speed, index) => at(index, speed, 5));
const feed = (samples, drive = startDrive(0), sensitivity = 'normal') =>
  samples.reduce((sofar, sample) => feedSample(sofar, sample, sensitivity), drive);
const close = (drive) =>
  closeTrip(tripSoFar(drive, { id: 'id', source: 'car_speed', soundscapeRef: 'forest-coach' }));
const trip = (samples, sensitivity) => close(feed(samples, startDrive(0), sensitivity));
const calmAfter = (samples) => feed(samples).conduct.calm;

describe('rule 1: unusable samples are ignored', () => {
  test.each([
    ['no speed', at(2, NaN)],
    ['a negative speed', at(2, -1)],
    ['an infinite speed', at(2, Infinity)],
    ['a negative accuracy', at(2, 10, -1)],
    ['an accuracy worse than 25 m', at(2, 10, 25.1)],
    ['the same time as the last', at(1, 10)],
    ['an earlier time', at(0.5, 10)],
  ])('%s', (_, sample) => {
    expect(feed([...car([15, 15]), sample]).last).toMatchObject({ t: 1000, speedMps: 15 });
  });

  test.each([25, 0, null])('an accuracy of %s is kept', (accuracy) => {
    expect(trip([...car([15, 15]), at(2, 10, accuracy)]).harshBrakes).toBe(1);
  });
});

describe('rule 2: gaps', () => {
  test('6 s is still measured across, and more is not', () => {
    expect(trip([at(0, 30), at(6, 10), at(7, 10)]).harshBrakes).toBe(1);
    expect(trip([at(0, 30), at(6.1, 10), at(7, 10)]).harshBrakes).toBe(0);
  });

  test('a gap resets the smooth streak', () => {
    expect(trip([...car(steady(20, 50)), ...car(steady(20, 50), 57)]).smoothMinutes).toBe(0);
  });

  test('a change of provider starts afresh', () => {
    expect(close(feed(car([10, 10], 2), startAfresh(feed(car([15, 15]))))).harshBrakes).toBe(0);
  });

  test('one wild timestamp neither ends nor blocks the drive', () => {
    const samples = car(steady(20, 200));
    expect(trip(samples.toSpliced(100, 0, at(1e9, 20)))).toEqual(trip(samples));
  });
});

describe('rule 3: the reference', () => {
  const lastOf = (samples) => feed(samples).last;

  test('is the sample nearest to 1 s before, and the older on a tie', () => {
    expect(lastOf([at(0, 10), at(0.3, 11), at(0.6, 12), at(1.35, 13)]).reference.t).toBe(300);
    expect(lastOf([at(0, 10), at(0.2, 11), at(1.1, 12)]).reference.t).toBe(0);
  });

  test('is at least 0.6 s old, and without one there is no acceleration', () => {
    expect(lastOf([at(0, 10), at(0.599, 11)]).accel).toBeUndefined();
    expect(lastOf([at(0, 10), at(0.6, 10.6)]).accel).toBeCloseTo(1);
  });

  test('makes 1 Hz and 10 Hz score alike', () => {
    const speed = (s) => 20 - 4 * Math.min(Math.max(s - 100, 0), 2) + 2 * Math.min(Math.max(s - 200, 0), 6);
    const sampled = (hz) =>
      trip(Array.from({ length: 300 * hz + 1 }, (_, index) => at(index / hz, speed(index / hz))));
    const counts = { harshBrakes: 1, harshAccels: 0, smoothMinutes: 3, eco: 96, anticipation: 80 };
    expect(sampled(1)).toMatchObject(counts);
    expect(sampled(10)).toMatchObject(counts);
  });
});

describe('rule 4: glitches', () => {
  test('a jump above 8 m/s² is ignored, and the next sample starts afresh', () => {
    expect(trip(car([15, 15, 24, 10, 10]))).toMatchObject({ harshAccels: 0, harshBrakes: 0 });
    expect(trip(car([15, 15, 23])).harshAccels).toBe(1);
  });

  test('a phone’s sudden 0 means unknown, and a speedometer’s means stopped', () => {
    expect(trip(phone([6, 6, 0, 6]))).toMatchObject({ harshBrakes: 0, harshAccels: 0 });
    expect(trip(car([6, 6, 0, 6]))).toMatchObject({ harshBrakes: 1, harshAccels: 1 });
  });
});

describe('rule 5: phone jitter', () => {
  test('a brake out of steady driving counts at once', () => {
    expect(trip(phone([15, 15, 15.2, 10.2])).harshBrakes).toBe(1);
  });

  test('a stall and its catch-up are no brake and no jolt', () => {
    expect(trip(phone([15, 13, 13, 9, 7]))).toMatchObject({ harshBrakes: 0, jerks: 0 });
    expect(trip(car([15, 13, 13, 9, 7]))).toMatchObject({ harshBrakes: 1, jerks: 1 });
  });
});

describe('rule 6: one manoeuvre is one event', () => {
  test('a long brake counts once, with its speeds before and after', () => {
    expect(trip(phone([25, 21, 17, 13, 9])).events).toEqual([{ kind: 'brake', t: 1, fromMps: 25, toMps: 9 }]);
  });

  test('a second brake counts only after more than 2.5 s', () => {
    const twoBrakes = (apartS) =>
      trip([at(0, 25), at(1, 21), at(apartS, 21), at(1 + apartS, 17)]).harshBrakes;
    expect([twoBrakes(2.5), twoBrakes(2.6)]).toEqual([1, 2]);
  });

  test.each([
    ['gentle', 3.6, 3],
    ['normal', 3, 2.5],
    ['strict', 2.4, 2],
  ])('%s puts the limits at −%s and %s, and leaves the others', (sensitivity, brake, accel) => {
    const after = (change) => trip(car([15, 15, 15 + change]), sensitivity);
    expect([after(0.05 - brake).harshBrakes, after(-0.05 - brake).harshBrakes]).toEqual([0, 1]);
    expect([after(accel - 0.05).harshAccels, after(accel + 0.05).harshAccels]).toEqual([0, 1]);
    expect([after(1.75).hardAccelS, after(1.85).hardAccelS, after(1.95).jerks, after(2.05).jerks]).toEqual([
      0, 1, 0, 1,
    ]);
  });
});

describe('rule 7: standing', () => {
  test('earns no smooth minute, but lets calm recover', () => {
    const drive = feed(car(steady(0, 121)));
    expect(drive.conduct).toMatchObject({ smoothMinutes: 0, calm: 100 });
  });

  test('pauses the streak, which only 1 m/s² or more resets', () => {
    const stopAndGo = (crawl) =>
      trip(car([...steady(1.5, 31), ...steady(crawl, 100), ...steady(1.5, 30)])).smoothMinutes;
    expect([stopAndGo(0.6), stopAndGo(0.5)]).toEqual([1, 0]);
  });
});

describe('rule 8: calm', () => {
  test('gains 0.5 for a smooth second, and loses 1 for a hard one and 12 for a harsh event', () => {
    expect(calmAfter(car([15, 15]))).toBe(70.5);
    expect(calmAfter(car([15, 16.5]))).toBe(70);
    expect(calmAfter(car([15, 17]))).toBe(69);
    expect(calmAfter(car([15, 10]))).toBe(58);
    expect(calmAfter(car([15, 18]))).toBe(57);
  });

  test('is shown rounded down, and the weather follows the shown value', () => {
    expect([74.5, 75].map(shownCalm)).toEqual([74, 75]);
    expect([75, 74.9, 50, 49.9, 25, 24.9].map(weatherOf)).toEqual([
      'clear',
      'breezy',
      'breezy',
      'rain',
      'rain',
      'storm',
    ]);
  });
});

describe('rule 9: rates', () => {
  const facts = { harshBrakes: 3, harshAccels: 2, ratedS: 1380, hardAccelS: 14, jerks: 11, unlocks: 2 };

  test('rated time runs from the first movement to the last', () => {
    expect(
      trip(
        car([
          ...steady(0.5, 100),
          ...steady(1, 100),
          ...steady(0.5, 50),
          ...steady(1, 50),
          ...steady(0.5, 100),
        ]),
      ).ratedS,
    ).toBe(200);
  });

  test('the pillars follow their formulas', () => {
    expect(scorePillars(facts)).toEqual({
      smoothness: 83,
      eco: 98,
      anticipation: 87,
      comfort: 76,
      focus: 80,
    });
  });

  test('less than two minutes counts as two, and no pillar goes below 0', () => {
    expect(scorePillars({ ...facts, harshBrakes: 1, ratedS: 10 })).toMatchObject({
      anticipation: 50,
      comfort: 0,
    });
  });

  test('the overall score rounds a half up', () => {
    expect(overallScore({ smoothness: 98, eco: 100, anticipation: 100, comfort: 100, focus: 100 })).toBe(100);
    expect(overallScore({ smoothness: 0, eco: 0, anticipation: 0, comfort: 0, focus: 30 })).toBe(5);
    expect(overallScore({ smoothness: 83, eco: 98, anticipation: 87, comfort: 76, focus: 100 })).toBe(88);
  });
});

describe('rule 10: distance', () => {
  const across = (from, to, seconds) => feed([at(0, from), at(seconds, to), at(seconds, to)]).distanceM;

  test.each([
    ['both moving', 10, 20, 700, 10_500],
    ['one moving, under ten minutes apart', 10, 0, 599, 2995],
    ['one moving, ten minutes apart', 10, 0, 600, 0],
    ['both standing', 0.9, 0.9, 5, 0],
  ])('%s', (_, from, to, seconds, metres) => {
    expect(across(from, to, seconds)).toBe(metres);
  });
});

describe('rule 11: a trip ends by itself', () => {
  const moving = car(steady(3, 200));

  test('ten minutes after idling began, and is dated to then', () => {
    expect(feed([...moving, ...car(steady(0.5, 600), 200)]).endMs).toBeNull();
    const ended = trip([...moving, ...car([...steady(0.5, 601), ...steady(3, 100)], 200)]);
    expect(ended).toMatchObject({ status: 'completed', durationS: 200, endedAt: '1970-01-01T00:03:20.000Z' });
    expect(ended.calmSeries.at(-1).t).toBe(200);
  });

  test('after 30 minutes with nothing kept, and is dated to its last sample', () => {
    expect(passTime(feed(moving), (199 + 1799) * 1000).endMs).toBeNull();
    expect(close(passTime(feed(moving), (199 + 1800) * 1000))).toMatchObject({
      durationS: 199,
      unmeasuredS: 0,
    });
  });

  test('and is discarded with no rated time', () => {
    const sparse = Array.from({ length: 30 }, (_, index) => at(index * 10, 20));
    expect(trip(sparse)).toMatchObject({ status: 'discarded', ratedS: 0, distanceM: 5600 });
  });
});

test.each([
  [120, 2.5, 'completed'],
  [119, 20, 'discarded'],
  [120, 2.49, 'discarded'],
])('a trip of %s s at %s m/s is %s', (seconds, speed, status) => {
  expect(trip(car(steady(speed, seconds + 1))).status).toBe(status);
});

test('lost signal freezes calm, breaks the series and is counted as unmeasured', () => {
  const before = feed(car(steady(20, 21)));
  expect([34_999, 35_000].map((ms) => hasSignal(passTime(before, ms)))).toEqual([true, false]);

  const after = close(feed(car(steady(20, 11), 60), before));
  expect(after.unmeasuredS).toBe(40);
  expect(unbrokenRuns(after.calmSeries).map((run) => run.map(({ t, calm }) => [t, calm]))).toEqual([
    [
      [0, 70],
      [10, 75],
      [20, 80],
    ],
    [
      [60, 80],
      [70, 85],
    ],
  ]);
});

test('an unlock counts only above 3 m/s, and not with the signal lost', () => {
  const unlocksAt = (speed, elapsedMs) => noteUnlock(passTime(feed(car([speed])), elapsedMs)).unlocks;
  expect([unlocksAt(3, 0), unlocksAt(3.1, 0), unlocksAt(20, 15_000)]).toEqual([0, 1, 0]);
});

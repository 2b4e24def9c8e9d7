import { advise, QUIET_COACH } from '@/engine/coach/cues';
import { feedSample, startDrive } from '@/engine/drive/drive';

import { steady } from '../support/launch';

/** What the coach says over these speeds, as [second, line]. */
function heard(speeds, maySpeak = () => true) {
  const said = [];
  let [drive, coach] = [startDrive(0), QUIET_COACH];
  speeds.flat().forEach((speedMps, second) => {
    const next = feedSample(drive, { t: second * 1000, speedMps, accuracyM: null }, 'normal');
    const advised = advise(coach, drive, next, maySpeak(second));
    if (advised.cue !== coach.cue) said.push([second, advised.cue.line]);
    [drive, coach] = [next, advised];
  });
  return said;
}

const THREE_BRAKES = [30, 26, 26, 26, 22, 22, 22, 18];
/** Neither smooth nor harsh, so calm stays where it is. */
const restless = (seconds) => Array.from({ length: seconds }, (_, second) => (second % 2 ? 18 : 19.2));

test('praise comes at the 1st, 5th and 15th minute and every 15 after, with the three lines in turn', () => {
  expect(heard([steady(25, 3601)])).toEqual([
    [60, 'praise_1'],
    [300, 'praise_2'],
    [900, 'praise_3'],
    [1800, 'praise_1'],
    [2700, 'praise_2'],
    [3600, 'praise_3'],
  ]);
});

test('a brake inside the 45 s gap gets no line, then or later', () => {
  expect(heard([30, steady(26, 44), steady(22, 30)])).toEqual([[1, 'brake']]);
  expect(heard([30, steady(26, 45), steady(22, 30)])).toEqual([
    [1, 'brake'],
    [46, 'brake'],
  ]);
});

test('the low-calm line waits for the gap, and is said once for one fall', () => {
  expect(heard([THREE_BRAKES, restless(200)])).toEqual([
    [1, 'brake'],
    [46, 'low_calm'],
  ]);
});

test('it is dropped if calm has recovered meanwhile', () => {
  expect(heard([THREE_BRAKES, steady(18, 50)])).toEqual([[1, 'brake']]);
});

test('it outranks the brake that causes a new fall', () => {
  expect(heard([THREE_BRAKES, restless(100), steady(18, 10), 14]).at(-1)).toEqual([118, 'low_calm']);
});

test('a line that could not be spoken does not start the gap', () => {
  expect(heard([30, steady(26, 10), 22], (second) => second > 5)).toEqual([[11, 'brake']]);
});

import * as fc from 'fast-check';

import { advise, QUIET_COACH } from '@/engine/coach/cues';
import { feedSample, passTime, startDrive } from '@/engine/drive/drive';
import { closeTrip, tripSoFar } from '@/engine/drive/trip';
import { tripSchema } from '@/engine/records/schemas';

import { NOW } from '../support/launch';

const LABEL = { id: 'id', source: 'phone_gps', soundscapeRef: 'forest-coach' };
const HOUR_MS = 3_600_000;
const mostly = (usual, odd) => fc.oneof({ weight: 8, arbitrary: usual }, { weight: 1, arbitrary: odd });

const step = fc.record({
  waitMs: mostly(fc.constant(1000), fc.constantFrom(0, 1, 90, 5000, 7000, 60_000, 700_000)),
  skewMs: mostly(fc.constant(0), fc.constantFrom(NaN, Infinity, -1000, -HOUR_MS, HOUR_MS, 1e15, -1e15)),
  change: fc.integer({ min: -50, max: 50 }).map((tenths) => tenths / 10),
  wildSpeed: mostly(fc.constant(undefined), fc.constantFrom(NaN, -1, 0, 400, 1e308, Infinity)),
  accuracyM: mostly(fc.constantFrom(5, null), fc.constantFrom(-1, 80, NaN)),
});

test('any stream of samples gives a valid trip, scored by its formula, with coach lines 45 s apart', () => {
  const property = fc.property(
    fc.array(step, { maxLength: 400, size: 'max' }),
    fc.boolean(),
    (steps, live) => {
      let [drive, coach, elapsedMs, speed] = [startDrive(NOW), QUIET_COACH, 0, 15];
      const spokeAtMs = [];
      for (const { waitMs, skewMs, change, wildSpeed, accuracyM } of steps) {
        elapsedMs += waitMs;
        speed = Math.abs(speed + change);
        const sample = { t: NOW + elapsedMs + skewMs, speedMps: wildSpeed ?? speed, accuracyM };
        const next = feedSample(drive, sample, 'strict', live ? elapsedMs : null);
        const advised = advise(coach, drive, next, true);
        if (advised.cue !== coach.cue) spokeAtMs.push(live ? elapsedMs : advised.cue.atMs);
        [drive, coach] = [next, advised];
        if (!(drive.conduct.calm >= 0 && drive.conduct.calm <= 100))
          throw new Error(`Calm is ${drive.conduct.calm}`);
      }

      const trip = tripSchema.parse(closeTrip(tripSoFar(drive, LABEL)));
      const exact =
        0.25 * trip.smoothness + 0.2 * (trip.eco + trip.anticipation + trip.comfort) + 0.15 * trip.focus;
      expect(trip.overall).toBe(Math.round(exact + 1e-9));
      expect(spokeAtMs.filter((ms, index) => ms - spokeAtMs[index - 1] < 45_000)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('after a bad timestamp or a changed clock, the rest of the drive is scored', () => {
  const shift = fc.oneof(
    fc.integer({ min: -120_000, max: 120_000 }),
    fc.integer({ min: -1e4, max: 1e4 }).map((hours) => hours * HOUR_MS),
  );
  const property = fc.property(
    fc.nat(100),
    shift,
    fc.constantFrom(1, 2, 3, Infinity),
    (from, shiftMs, length) => {
      let drive = startDrive(NOW);
      for (let second = 0; second <= 300; second++) {
        const t = NOW + second * 1000 + (second >= from && second < from + length ? shiftMs : 0);
        drive = passTime(
          feedSample(drive, { t, speedMps: second < 250 ? 20 : 15, accuracyM: 5 }, 'normal', second * 1000),
          second * 1000,
        );
      }
      const trip = closeTrip(tripSoFar(drive, LABEL));
      expect(trip).toMatchObject({ status: 'completed', harshBrakes: 1, harshAccels: 0 });
      expect(Math.abs(trip.durationS - 300)).toBeLessThanOrEqual(30);
      expect(trip.ratedS).toBeGreaterThan(260);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});

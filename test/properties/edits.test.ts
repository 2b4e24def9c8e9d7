import * as fc from 'fast-check';

import { selectSettings } from '@/store/selectors/saved';
import { noticesShown } from '@/store/slices/notices';
import { deleteMix } from '@/store/thunks/mixes';
import { changeSettings } from '@/store/thunks/settings';
import { deleteTrip, readOlderTrips, storeTrip } from '@/store/thunks/trips';

import { allTrips, saveMix } from '../support/actions';
import { launch } from '../support/launch';
import { idsOf, makeTrip } from '../support/records';

/** Long enough that a handful of them overflow into pages. */
const calmSeries = Array.from({ length: 2600 }, (_, index) => ({ t: index * 10, calm: 100 }));

/** Each edit says which fact it set, and to what. */
const EDITS = {
  saveMix: async (app, turn) => (await saveMix(app, `mix ${turn}`), [`mix ${turn}`, true]),
  addTrip: async (app, turn, pick) => (
    await app.run(storeTrip(makeTrip(pick, { id: `trip ${turn}`, calmSeries }))),
    [`trip ${turn}`, true]
  ),
  setVolume: async (app, _, pick) => (await app.run(changeSettings({ coachVolume: pick })), ['volume', pick]),
  async deleteMix(app, _, pick) {
    const mix = app.mixes()[pick % app.mixes().length];
    return mix && (await app.run(deleteMix(mix)), [mix.name, false]);
  },
  async deleteTrip(app, _, pick) {
    await app.run(readOlderTrips());
    const trip = app.trips()[pick % app.trips().length];
    return trip && (await app.run(deleteTrip(trip)), [trip.id, false]);
  },
};

const step = fc.record({
  edit: fc.constantFrom(...Object.keys(EDITS), 'addTrip', 'addTrip', 'addTrip'),
  pick: fc.nat(100),
  restarts: fc.nat(3).map((roll) => roll === 0),
  /** Storage fails from its nth access on, for so many accesses. */
  outage: fc.option(fc.tuple(fc.nat(6), fc.constantFrom(1, 2, 3, Infinity)), { freq: 2 }),
});

test('any sequence of edits, failures and restarts keeps every change that was written', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    let app = await launch();
    /** For each fact, the values that storage may hold: one once it is written, more while that is in doubt. */
    const allowed = new Map([['volume', [80]]]);
    let unwritten = new Map();

    for (const [turn, { edit, pick, restarts, outage }] of steps.entries()) {
      const storage = restarts ? app.storage.copy() : app.storage;
      let accesses = -1;
      storage.fails = () => outage !== null && ++accesses >= outage[0] && accesses < outage[0] + outage[1];
      if (restarts) [app, unwritten] = [await launch({ storage }), new Map()];

      await app.run(noticesShown(Infinity));
      const change = await EDITS[edit](app, turn, pick);
      if (!change) continue;
      const [fact, value] = change;
      unwritten.set(fact, value);
      allowed.set(fact, [...(allowed.get(fact) ?? [false]), value]);
      if (!app.notices().some((text) => text.includes('could not be saved'))) {
        unwritten.forEach((written, name) => allowed.set(name, [written]));
      }
    }

    const last = await launch({ storage: app.storage.copy() });
    const present = [...idsOf(await allTrips(last)), ...last.mixes().map(({ name }) => name)];
    expect(new Set(present).size).toBe(present.length);
    for (const [fact, values] of allowed) {
      expect(values).toContain(
        fact === 'volume' ? last.select(selectSettings).coachVolume : present.includes(fact),
      );
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});

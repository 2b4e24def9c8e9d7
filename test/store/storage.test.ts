import { selectSettings } from '@/store/selectors/saved';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { changeSettings, deleteAllData } from '@/store/thunks/settings';
import { deleteTrip, readRecentWeeks, storeTrip } from '@/store/thunks/trips';

import FORMAT_1 from '../fixtures/format-1.json';
import { allTrips, saveMix } from '../support/actions';
import { launch, settle, steady } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';
import { idsOf, makeMix, makeTrip, makeTrips } from '../support/records';

const launchWith = (entries, fails = () => false) =>
  launch({ storage: Object.assign(createMemoryStorage(entries), { fails }) });
const namesOf = (mixes) => mixes.map(({ name }) => name);
const setAside = ({ data }) => [...data].filter(([key]) => key.includes('.corrupt.')).map(([, text]) => text);

test('data stored in format 1 opens whole, and opening it changes nothing', async () => {
  const app = await launchWith(FORMAT_1);
  const pages = Object.keys(FORMAT_1).filter((key) => key.startsWith('trips'));
  expect(await allTrips(app)).toEqual(pages.flatMap((key) => FORMAT_1[key]));
  expect([app.mixes(), app.select(selectSettings), app.notices()]).toEqual([
    FORMAT_1.mixes,
    FORMAT_1.settings,
    [],
  ]);
  expect(app.storage.data).toEqual(createMemoryStorage(FORMAT_1).data);
});

test('the first write stores the format’s version', async () => {
  const app = await launch();
  await saveMix(app, 'Night');
  expect([...app.storage.data.keys(), app.storage.data.get('format')]).toEqual(['format', 'mixes', '1']);
});

test('data in a newer format is neither read nor written over', async () => {
  const stored = { format: '2', mixes: '{"next":true}' };
  const app = await launchWith(stored);
  await saveMix(app, 'Night');
  expect(Object.fromEntries(app.storage.data)).toEqual(stored);
  expect(app.notices()).toEqual([expect.stringContaining('newer Stillroad')]);
});

test('after a failed read the app starts empty, then reads again and merges before it writes', async () => {
  const stored = { mixes: [makeMix('Night')], trips: [makeTrip(5)], settings: { unit: 'mph' } };
  const app = await launchWith(stored, (access) => access === 'read');
  expect([app.mixes(), app.trips(), app.notices()]).toEqual([
    [],
    [],
    [expect.stringContaining('could not be read')],
  ]);

  await saveMix(app, 'night');
  await app.run(storeTrip(makeTrip(1)));
  expect(app.storage.data).toEqual(createMemoryStorage(stored).data);

  app.storage.fails = () => false;
  await app.run(changeSettings({ coachVolume: 10 }));
  expect(namesOf(app.storage.json('mixes'))).toEqual(['night (2)', 'Night']);
  expect(idsOf(app.storage.json('trips'))).toEqual(['trip-1', 'trip-5']);
  expect(app.storage.json('settings')).toMatchObject({ unit: 'mph', coachVolume: 10 });
});

test('corrupt text is copied aside, once, before its key is written', async () => {
  const app = await launchWith(
    { mixes: '[{"id":' },
    (access, key) => access === 'write' && key.includes('corrupt'),
  );
  await saveMix(app, 'Night');
  expect(app.storage.data.get('mixes')).toBe('[{"id":');
  expect(app.notices()[0]).toContain('damaged');

  app.storage.fails = () => false;
  await saveMix(app, 'Day');
  const again = await launch({ storage: app.storage });
  expect([setAside(app.storage), namesOf(again.mixes()), again.notices()]).toEqual([
    ['[{"id":'],
    ['Day', 'Night'],
    [],
  ]);
});

test('one bad record or setting costs only itself', async () => {
  const app = await launchWith({
    mixes: [null, makeMix('Good'), makeMix('Loud', { rain: 900 })],
    trips: [makeTrip(1, { overall: 'high' }), makeTrip(2)],
    settings: { unit: 'knots', sensitivity: 'strict' },
  });
  expect([namesOf(app.mixes()), idsOf(app.trips())]).toEqual([['Good'], ['trip-2']]);
  expect(app.select(selectSettings)).toMatchObject({ unit: 'kmh', sensitivity: 'strict', coachVolume: 80 });
  expect(setAside(app.storage)).toHaveLength(3);
});

test('a write is retried once, then reported, and goes out with the next change', async () => {
  let failures = 1;
  const app = await launchWith({}, (access, key) => access === 'write' && key === 'mixes' && failures-- > 0);
  await saveMix(app, 'One');
  expect(app.notices()).toEqual(['Saved “One”']);

  failures = 2;
  await saveMix(app, 'Two');
  expect([namesOf(app.mixes()), namesOf(app.storage.json('mixes'))]).toEqual([['Two', 'One'], ['One']]);
  expect(app.notices().at(-1)).toContain('could not be saved');

  await app.run(changeSettings({ unit: 'mph' }));
  expect(namesOf(app.storage.json('mixes'))).toEqual(['Two', 'One']);
});

/** Makes writes wait until they are let through, last first. */
function holdWrites(storage) {
  const waiting = [];
  const { set } = storage;
  storage.set = (key, value) => new Promise((resolve) => waiting.push(() => resolve(set(key, value))));
  return async () => {
    for (await settle(); waiting.length > 0; await settle()) waiting.pop()();
  };
}

test('writes land in order, however slow each one is', async () => {
  const app = await launch();
  const release = holdWrites(app.storage);
  for (const name of ['A', 'B', 'C']) await saveMix(app, name);
  await release();
  expect(namesOf(app.storage.json('mixes'))).toEqual(['C', 'B', 'A']);
});

test('Delete all data during a drive, with a write pending, leaves nothing behind', async () => {
  const app = await launchWith({ ...FORMAT_1, mixes: 'corrupt', 'another app’s key': '1' });
  await app.run(requestDrive());
  const release = holdWrites(app.storage);
  await app.drive(steady(20, 150));
  app.core.store.dispatch(deleteAllData());
  await app.drive(steady(20, 60));
  await release();
  expect([[...app.storage.data.keys()], app.trips(), app.audio.layers]).toEqual([
    ['another app’s key'],
    [],
    null,
  ]);
  expect(app.notices().at(-1)).toBe('All data deleted');
});

test.each([
  [170, [{ status: 'completed', durationS: 150, harshBrakes: 1 }], 'scored up to that point'],
  [100, [], 'too short to score'],
])('a crash %s s into a drive leaves %j', async (seconds, trips, notice) => {
  const app = await launch();
  await app.run(requestDrive());
  await app.drive(25, steady(20, seconds - 1));
  expect([app.storage.json('trips')[0].status, app.trips()]).toEqual(['recording', []]);

  const next = await launch({ storage: app.storage.copy() });
  expect(next.storage.json('trips')).toMatchObject(trips);
  expect(next.notices()).toEqual([expect.stringContaining(notice)]);

  await app.run(stopDrive());
  expect(app.storage.json('trips')).toHaveLength(trips.length);
});

describe('pages', () => {
  const TRIPS = makeTrips(400);

  test('keep every value small, and are read only when their weeks are wanted', async () => {
    const app = await launchWith({ trips: TRIPS.slice(1) });
    await app.run(storeTrip(TRIPS[0]));
    expect(Math.max(...[...app.storage.data.values()].map((text) => text.length))).toBeLessThanOrEqual(
      256 * 1024,
    );

    const next = await launch({ storage: app.storage.copy() });
    expect(next.storage.reads).toEqual(['format', 'settings', 'mixes', 'trips']);
    await next.run(readRecentWeeks());
    expect(next.trips().length).toBeGreaterThanOrEqual(8 * 14);
    expect(next.trips().length).toBeLessThan(200);
    expect(await allTrips(next)).toEqual(TRIPS);
  });

  test.each([0, 1, 2, 3, 4])('dying after write %s of a move loses and doubles nothing', async (writes) => {
    const old = TRIPS.slice(1, 170);
    let left = writes;
    const app = await launchWith({ format: '1', trips: old }, (access) => access === 'write' && left-- <= 0);
    await app.run(storeTrip(TRIPS[0]));

    const next = await launch({ storage: app.storage.copy() });
    await next.run(storeTrip(TRIPS[0]));
    await next.run(deleteTrip(old.at(-1)));
    const stored = [...next.storage.data.keys()]
      .filter((key) => key.startsWith('trips'))
      .flatMap(next.storage.json);
    expect(idsOf(stored).sort()).toEqual(idsOf(TRIPS.slice(0, 169)).sort());
  });
});

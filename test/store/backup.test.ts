import { selectSettings } from '@/store/selectors/saved';
import { exportBackup, importBackup } from '@/store/thunks/backup';

import FORMAT_1 from '../fixtures/format-1.json';
import { allTrips } from '../support/actions';
import { launch } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';
import { makeMix, makeMixes, makeTrip, makeTrips } from '../support/records';

const launchWith = (entries) => launch({ storage: createMemoryStorage(entries) });
const backupOf = (fields) => JSON.stringify({ app: 'stillroad', format: 1, mixes: [], trips: [], ...fields });

async function importing(app, text) {
  app.files.offer(text);
  await app.run(importBackup());
  return app.notices().at(-1);
}

test.each([
  ['as exported', (text) => text],
  [
    're-saved by an editor',
    (text) => `\uFEFF${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
])('a backup %s moves everything to a new phone, and is harmless when repeated', async (_, resave) => {
  const old = await launchWith(FORMAT_1);
  await old.run(exportBackup());
  expect(old.files.shared.name).toBe('stillroad-2027-01-07.json');
  const text = resave(old.files.shared.text);

  const app = await launch();
  expect(await importing(app, text)).toBe('2 mixes added. 3 trips added. Settings restored.');
  const stored = new Map(app.storage.data);
  expect(await importing(app, text)).toBe('That backup has nothing new to add.');
  expect(app.storage.data).toEqual(stored);

  const next = await launch({ storage: app.storage });
  expect([next.mixes(), await allTrips(next)]).toEqual([old.mixes(), old.trips()]);
  expect(next.select(selectSettings)).toMatchObject({ unit: 'mph', sensitivity: 'strict', coachVolume: 65 });
});

test('years of trips go into pages, in order among those already there', async () => {
  const trips = makeTrips(600);
  const app = await launch();
  await importing(app, backupOf({ trips: trips.filter((_, index) => index % 2) }));
  expect(await importing(app, backupOf({ trips }))).toBe('300 trips added.');
  expect(await allTrips(await launch({ storage: app.storage }))).toEqual(trips);
});

test('a name clash keeps both mixes, and of one mix the later version', async () => {
  const long = 'n'.repeat(40);
  const app = await launchWith({
    mixes: [makeMix(long), makeMix('Kept', { rain: 10 }), makeMix('Changed', { rain: 10 })],
  });
  const text = backupOf({
    mixes: [
      makeMix(long.toUpperCase(), { wind: 5 }, { id: 'other' }),
      makeMix('Kept', { rain: 90 }, { updatedAt: '2020-01-01T00:00:00Z' }),
      makeMix('Changed', { rain: 90 }, { updatedAt: '2030-01-01T00:00:00Z' }),
    ],
  });
  expect(await importing(app, text)).toBe('1 mix added. 1 mix updated.');
  expect(app.mixes().map(({ name, layers }) => [name, layers.find(({ enabled }) => enabled).volume])).toEqual(
    [
      ['Changed', 90],
      [`${'N'.repeat(36)} (2)`, 5],
      [long, 60],
      ['Kept', 10],
    ],
  );
  expect(await importing(app, text)).toContain('nothing new');
});

test('what does not fit or is damaged is reported, and the rest is added', async () => {
  const app = await launchWith({ mixes: makeMixes(99) });
  const text = backupOf({
    mixes: ['A', 'B', 'C'].map((name) => makeMix(name)),
    trips: [makeTrip(1), { id: 'broken' }],
  });
  expect(await importing(app, text)).toBe(
    '1 mix added. 1 trip added. 2 mixes did not fit: the limit is 100. 1 damaged entry was skipped.',
  );
  expect(app.mixes()).toHaveLength(100);
});

test.each([
  ['another JSON file', '{"name":"stillroad"}', 'not a Stillroad backup'],
  ['a CSV file', 't_ms,speed_mps\n0,1', 'not a Stillroad backup'],
  ['an empty file', '', 'not a Stillroad backup'],
  ['a cut-off file', backupOf({ mixes: [makeMix('A')] }).slice(0, -20), 'cut off'],
  ['a newer format', backupOf({ format: 2, mixes: {} }), 'newer Stillroad'],
])('%s gets its own message and changes nothing', async (_, text, message) => {
  const app = await launch();
  expect(await importing(app, text)).toContain(message);
  expect(app.storage.data.size).toBe(0);
});

test('a file over 200 MB is refused unread, and cancelling says nothing', async () => {
  const app = await launch();
  await app.run(importBackup());
  app.files.picked = { size: 200e6 + 1, text: jest.fn() };
  await app.run(importBackup());
  expect(app.notices()).toEqual([expect.stringContaining('larger than 200 MB')]);
  expect(app.files.picked.text).not.toHaveBeenCalled();
});

test('no partial backup is exported when a page cannot be read', async () => {
  const app = await launchWith(FORMAT_1);
  app.storage.fails = (_, key) => key?.startsWith('trips.');
  await app.run(exportBackup());
  expect([app.files.shared, app.notices()]).toEqual([null, [expect.stringContaining('could not be read')]]);
});

import { selectDriving } from '@/store/selectors/live';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { deleteMix, renameMix } from '@/store/thunks/mixes';
import { changeSettings, deleteAllData } from '@/store/thunks/settings';

import { createServices, launch, settle, steady } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';
import { makeMix } from '../support/records';

const MIXES = [makeMix('Café at night', { crickets: 50 }), makeMix('Ocean nap', { ocean: 50 })];

async function connected(connection = 'projected', prepare = () => {}) {
  const services = createServices({ storage: createMemoryStorage({ mixes: MIXES }) });
  prepare(services);
  const app = await launch({}, services);
  app.car.connect(connection);
  return {
    ...app,
    card: () => app.car.screen.get().card,
    async send(type, fields) {
      app.car.send({ type, ...fields });
      await settle();
      return app.car.screen.get().card;
    },
  };
}

test('a start from the car, with no component mounted, plays, scores and stores a trip', async () => {
  const services = createServices();
  services.lifecycle.setInFront(false);
  services.car.connect('projected');
  services.car.send({ type: 'playItem', id: 'ocean-coach' });

  const app = await launch({}, services);
  await app.drive(steady(20, 100), steady(15, 100));
  expect(app.audio.layers.gentle_waves).toBeGreaterThan(0);
  expect(app.speed.watching()).toEqual(['background']);

  app.car.connect('none');
  await settle();
  expect(app.audio.layers).toBeNull();
  expect(app.storage.json('trips')).toMatchObject([
    { status: 'completed', soundscapeRef: 'ocean-coach', source: 'phone_gps', harshBrakes: 1 },
  ]);
  expect([app.clock.ticking(), app.speed.watching(), app.speed.holds()]).toEqual([false, [], 0]);
});

test('the browse tree follows the mixes and the language, and Delete all data clears its saved copy', async () => {
  const app = await connected();
  const tab = (index) => app.car.savedCatalogue().tabs[index];
  expect(tab(0).items.map(({ title, subtitle, artwork }) => `${title}, ${subtitle}, ${artwork}`)).toEqual([
    'Forest, With coach, forest',
    'Ocean, With coach, ocean',
    'Mountain, With coach, mountain',
    'Forest, Sound only, forest',
    'Ocean, Sound only, ocean',
    'Mountain, Sound only, mountain',
  ]);

  await app.run(renameMix(MIXES[0].id, 'Dusk'));
  await app.run(deleteMix(MIXES[1]));
  expect(tab(1).items).toMatchObject([{ title: 'Dusk', artwork: 'mountain' }]);

  await app.run(changeSettings({ language: 'de' }));
  expect([tab(0).items[0].title, app.card().title]).toEqual(['Wald', 'Wald']);

  await app.run(deleteAllData());
  expect([app.car.savedCatalogue(), app.car.screen.get().catalogue.tabs[1].items]).toEqual([null, []]);
});

test('connecting alone starts nothing', async () => {
  const app = await connected();
  await app.drive(steady(20, 5));
  expect([app.audio.layers, app.speed.watching()]).toEqual([null, []]);
});

test('Next and Previous wrap through the worlds, or through the mixes while one plays', async () => {
  const app = await connected();
  expect(await app.send('previous')).toMatchObject({ id: 'mountain-sound', playing: true });
  expect((await app.send('next')).id).toBe('forest-coach');

  await app.send('playItem', { id: MIXES[1].id });
  expect((await app.send('next')).title).toBe('Café at night');
  expect((await app.send('pause')).playing).toBe(false);
});

test.each([
  ['play ocean', 'ocean-coach'],
  ['play the sea', 'ocean-coach'],
  ['Play Mountain without the coach on Stillroad', 'mountain-sound'],
  ['cafe at night', MIXES[0].id],
  ['play ocean nap', MIXES[1].id],
  ['play my nap mix', MIXES[1].id],
  ['', 'mountain-coach'],
  ['play some music', 'mountain-coach'],
])('the spoken request "%s" plays %s', async (query, id) => {
  const app = await connected();
  await app.run(changeSettings({ lastSoundscapeRef: 'mountain-coach' }));
  expect(await app.send('search', { query })).toMatchObject({ id, playing: true });
});

test.each([
  ['search', { query: 'play jazz' }, 'no soundscape by that name'],
  ['playItem', { id: 'a deleted mix' }, 'no longer saved'],
])('an unknown %s gets a notice and plays nothing', async (type, fields, notice) => {
  const app = await connected();
  expect((await app.send(type, fields)).playing).toBe(false);
  expect(app.car.screen.get().notice).toContain(notice);
});

test('the card shows calm at once on a change of weather, and otherwise every 10 s', async () => {
  const app = await connected();
  await app.send('play');
  const changes = [];
  for (const [second, speed] of [...steady(20, 24), 15].entries()) {
    await app.drive(speed);
    if (app.card().subtitle !== changes.at(-1)?.[1]) changes.push([second, app.card().subtitle]);
  }
  expect(changes).toEqual([
    [0, 'Calm 70 · Breezy'],
    [10, 'Calm 75 · Clear'],
    [20, 'Calm 80 · Clear'],
    [24, 'Calm 69 · Breezy'],
  ]);
});

test('a trip starts when the car moves, its score shows once parked, and moving starts another', async () => {
  const app = await connected();
  await app.send('play');
  await app.drive(steady(0.5, 30));
  expect(app.select(selectDriving)).toBe(false);

  await app.drive(steady(1.4, 300), steady(0.5, 601));
  expect(app.trips()).toMatchObject([{ durationS: 300 }]);
  expect(app.card()).toMatchObject({ subtitle: 'Last drive: 100', playing: true });

  await app.drive(1.4);
  expect(app.card().subtitle).toBe('Calm 70 · Breezy');
});

test('a trip stopped while moving shows no score on the card', async () => {
  const app = await connected();
  await app.send('play');
  await app.drive(steady(20, 150));
  await app.run(stopDrive());
  expect([app.trips().length, app.card().subtitle]).toEqual([1, 'With coach']);
});

test('disconnecting pauses, but does not end a trip that the phone began', async () => {
  const app = await connected();
  await app.run(requestDrive());
  app.car.connect('none');
  expect([app.audio.layers, app.select(selectDriving)]).toEqual([null, true]);
});

test('unlocks count only while no car is connected', async () => {
  const app = await connected();
  await app.run(requestDrive());
  await app.drive(steady(20, 130));
  app.unlocks.unlock();
  app.car.connect('none');
  app.unlocks.unlock();
  await app.run(stopDrive());
  expect(app.trips()).toMatchObject([{ unlocks: 1, focus: 90 }]);
});

test.each([
  [[], 'car', 'car_speed'],
  [['car'], 'background', 'phone_gps'],
])('a built-in car lacking %j watches %s', async (missing, provider, source) => {
  const app = await connected('builtin', ({ speed }) => missing.forEach((name) => speed.missing.add(name)));
  await app.send('play');
  await app.drive(steady(20, 130));
  expect(app.speed.watching()).toEqual([provider]);
  await app.run(stopDrive());
  expect(app.trips()).toMatchObject([{ source }]);
});

test('with no permission the car plays, prompts for nothing, and says that scoring is off', async () => {
  const app = await connected('projected', ({ location }) => location.forgetPrompts());
  expect(await app.send('play')).toMatchObject({
    playing: true,
    subtitle: expect.stringMatching(/^Scoring off.*when safe/),
  });
  expect([app.location.asked.foreground, app.speed.watching()]).toEqual([false, []]);
  expect(app.audio.layers).not.toBeNull();
});

test('mixes that a locked phone would not give are read again for a command, and the car keeps its list', async () => {
  const app = await connected('projected', ({ storage }) => (storage.fails = () => true));
  expect(app.car.savedCatalogue()).toBeNull();
  app.storage.fails = () => false;
  expect(await app.send('playItem', { id: MIXES[1].id })).toMatchObject({
    title: 'Ocean nap',
    playing: true,
  });
  expect(app.car.savedCatalogue().tabs[1].items).toHaveLength(2);
});

test('an output that will not start pauses, and the car says so', async () => {
  const app = await connected();
  await app.send('play');
  app.audio.failToLoad('output');
  expect(app.car.screen.get()).toMatchObject({
    card: { playing: false },
    notice: expect.stringContaining('audio'),
  });
});

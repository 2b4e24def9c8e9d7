import { selectCalm } from '@/store/selectors/live';
import { selectLocationProblem } from '@/store/selectors/speed';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { changeSettings, deleteAllData } from '@/store/thunks/settings';

import { createServices, launch, settle, steady } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';

async function driving(answers) {
  const app = await launch();
  Object.assign(app.location.answers, answers);
  await app.run(requestDrive());
  return app;
}

test('handing over to the background feed and back makes no false event', async () => {
  const app = await driving();
  await app.drive(steady(20, 50));
  expect([app.speed.watching(), app.speed.holds()]).toEqual([['foreground'], 1]);

  app.lifecycle.setInFront(false);
  await app.drive(steady(16, 50));
  expect([app.speed.watching(), app.speed.holds()]).toEqual([['background'], 1]);

  app.lifecycle.setInFront(true);
  await app.drive(steady(20, 50));
  await app.run(stopDrive());
  expect(app.trips()).toMatchObject([{ overall: 100, events: [], unmeasuredS: 0 }]);
});

test('with background location refused, scoring pauses there and picks up on return', async () => {
  const app = await driving({ background: 'denied' });
  await app.drive(steady(20, 11));
  app.lifecycle.setInFront(false);
  await app.drive(steady(20, 60));
  expect([app.speed.watching(), app.speed.holds(), app.select(selectCalm)]).toEqual([[], 0, 75]);
  expect(app.audio.layers).not.toBeNull();

  app.lifecycle.setInFront(true);
  await app.drive(steady(10, 60));
  await app.run(stopDrive());
  expect(app.trips()).toMatchObject([{ events: [], unmeasuredS: 61, ratedS: 69 }]);
});

test('with location refused no trip is recorded, and Stop just stops the sound', async () => {
  const app = await driving({ foreground: 'denied' });
  await app.drive(steady(20, 200));
  await app.run(stopDrive());
  expect([app.audio.layers, app.notices(), [...app.storage.data.keys()]]).toEqual([null, [], []]);
});

test('a drive that cannot be scored lets go of the tick once it is neither heard nor seen', async () => {
  const app = await driving({ foreground: 'denied' });
  app.lifecycle.setInFront(false);
  app.focus.change('outputLost');
  expect(app.clock.ticking()).toBe(false);
});

test('the background sheet is shown once, even if the system forgets that it has prompted', async () => {
  const app = await launch({ storage: createMemoryStorage({ settings: { backgroundAnswer: 'continue' } }) });
  app.location.forgetPrompts();
  await app.run(requestDrive());
  expect([app.select((state) => state.device.asking), app.location.asked.background]).toEqual([null, true]);
});

test('location switched off and on from the quick settings is noticed', async () => {
  const app = await driving();
  app.location.answers.enabled = false;
  await app.drive(steady(null, 16));
  expect(app.select(selectLocationProblem)).toBe('switchedOff');

  app.location.answers.enabled = true;
  await app.drive(steady(null, 5));
  expect([app.select(selectLocationProblem), app.speed.watching()]).toEqual([null, ['foreground']]);
});

describe('mirroring on a phone', () => {
  test('reloads once, after the language is saved and the drive is over', async () => {
    const app = await driving();
    await app.run(changeSettings({ language: 'ar' }));
    expect(app.locale.reloads).toEqual([]);

    await app.run(stopDrive());
    expect(app.locale.reloads).toEqual([]);
    [false, true].forEach(app.lifecycle.setInFront);
    await settle();
    expect(app.locale.reloads).toMatchObject([{ direction: 'rtl', stored: { language: 'ar' } }]);

    const unmirrored = await launch({ storage: app.storage });
    await settle();
    expect(unmirrored.locale.reloads).toEqual([]);
  });

  test('after Delete all data, reloads and still leaves nothing stored', async () => {
    const services = createServices({ storage: createMemoryStorage({ settings: { language: 'ar' } }) });
    services.locale.direction = 'rtl';
    const app = await launch({}, services);
    await app.run(deleteAllData());
    expect([app.locale.reloads, app.storage.data.size]).toEqual([[{ direction: 'ltr', stored: null }], 0]);
  });

  test('does not reload while the choice cannot be saved', async () => {
    const app = await launch();
    app.storage.fails = (access) => access === 'write';
    await app.run(changeSettings({ language: 'ar' }));
    expect(app.locale.reloads).toEqual([]);
  });

  test('happens on the first launch of an Arabic device', async () => {
    const app = await launch({ languageTags: ['ar-EG'] });
    await settle();
    expect(app.locale.reloads).toMatchObject([{ direction: 'rtl' }]);
  });
});

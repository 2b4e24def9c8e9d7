import { mixGains, worldGains } from '@/engine/sound/gains';
import { selectCalm } from '@/store/selectors/live';
import { focusChanged, paused, played, previewEnded } from '@/store/slices/playback';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { adjustLayer, deleteMix, playMix } from '@/store/thunks/mixes';
import { auditionCoach, changeSettings } from '@/store/thunks/settings';
import { chooseSoundscape } from '@/store/thunks/soundscapes';

import { launch, settle, steady } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';
import { makeMix } from '../support/records';

const RESTING = { calm: 70, accel: 0 };

async function started(action = played(), options) {
  const app = await launch(options);
  await app.run(action);
  return app;
}

test('launching preloads the soundscape, but takes no focus, tick or location', async () => {
  const app = await launch();
  expect(app.audio.preloaded).toContain('birds');
  expect([app.audio.layers, app.focus.held(), app.clock.ticking(), app.speed.watching()]).toEqual([
    null,
    false,
    false,
    [],
  ]);
});

test('with no drive a world plays at calm 70 and the swell rests, and a new world crossfades in', async () => {
  const app = await started();
  expect(app.audio).toMatchObject({ layers: worldGains('forest', RESTING), swell: 0.6 });
  await app.run(chooseSoundscape('ocean-sound'));
  expect(app.audio).toMatchObject({ layers: worldGains('ocean', RESTING), fadeS: 3 });
});

test('the swell follows speed, holds through lost signal, and rests after the drive', async () => {
  const app = await started(requestDrive());
  await app.drive(15, steady(null, 30));
  expect(app.audio.swell).toBeCloseTo(0.8);
  await app.run(stopDrive());
  expect(app.audio.swell).toBe(0.6);
});

test('Pause silences sound and coach while scoring goes on, and Stop releases everything', async () => {
  const app = await started(requestDrive());
  await app.run(paused());
  await app.drive(15, 10);
  expect([app.audio.layers, app.audio.spoken, app.select(selectCalm)]).toEqual([null, [], 58]);

  await app.run(stopDrive());
  expect([app.focus.held(), app.clock.ticking(), app.speed.watching(), app.speed.holds()]).toEqual([
    false,
    false,
    [],
    0,
  ]);
});

test('a navigation prompt ducks the sound and silences the coach until it ends', async () => {
  const app = await started(requestDrive());
  app.focus.change('duck');
  await app.drive(25, steady(20, 5));
  expect(app.audio).toMatchObject({ ducked: true, hushes: 1, spoken: [] });

  app.focus.change('regain');
  await app.drive(15);
  expect([app.audio.ducked, app.audio.lines()]).toEqual([false, ['brake']]);
});

test('a call pauses and then resumes, unless the user paused meanwhile', async () => {
  const app = await started();
  app.focus.change('interrupt');
  expect(app.audio.layers).toBeNull();
  app.focus.change('regain');
  expect(app.audio.layers).not.toBeNull();

  app.focus.change('interrupt');
  await app.run(paused());
  app.focus.change('regain');
  expect(app.audio.layers).toBeNull();
});

test.each(['loss', 'outputLost'])('%s pauses and stays paused', async (change) => {
  const app = await started();
  app.focus.change(change);
  app.focus.change('regain');
  await settle();
  expect([app.audio.layers, app.focus.held(), app.car.screen.get().card.playing]).toEqual([
    null,
    false,
    false,
  ]);
});

test('Play during a call stays silent and says why', async () => {
  const app = await launch();
  app.focus.change('interrupt');
  await app.run(played());
  expect([app.audio.layers, app.notices()]).toEqual([null, [expect.stringContaining('Another app')]]);
});

test('Play after an interruption that never ends asks for focus again', async () => {
  const app = await started();
  await app.run(focusChanged('interrupt'));
  await app.run(played());
  expect(app.audio.layers).not.toBeNull();
});

test('an interruption that has lasted an hour becomes a pause', async () => {
  const app = await started();
  app.focus.change('interrupt');
  await app.drive(steady(null, 3599));
  expect(app.focus.held()).toBe(true);
  await app.drive(null);
  expect([app.focus.held(), app.clock.ticking()]).toEqual([false, false]);
});

test('a sound that fails to load is named', async () => {
  const app = await started();
  app.audio.failToLoad('ice_creak');
  expect(app.notices()).toEqual([expect.stringContaining('“Ice creak” could not be loaded')]);
});

test('the coach’s sample follows its volume and the language', async () => {
  const app = await started(changeSettings({ language: 'ja', coachVolume: 35 }));
  await app.run(auditionCoach());
  expect(app.audio.spoken).toEqual([{ language: 'ja', line: 'praise_1', volume: 35 }]);
});

describe('a mix', () => {
  const mix = makeMix('Shore', { gentle_waves: 60, rain: 20 });
  const playing = () => started(playMix(mix), { storage: createMemoryStorage({ mixes: [mix] }) });

  test('plays as saved, and on a drive gains the weather of its world', async () => {
    const app = await playing();
    expect(Object.keys(app.audio.layers).sort()).toEqual(['gentle_waves', 'rain']);
    await app.run(requestDrive());
    await app.drive(30, steady(25, 3), steady(20, 3), steady(15, 3), 10, 10);
    expect(app.audio.layers.crashing_waves).toBeGreaterThan(0.1);
  });

  test('follows the Mixer’s sliders at once, and goes back to its saved levels on leaving', async () => {
    const app = await playing();
    const before = app.audio.layers.rain;
    await app.run(adjustLayer({ soundId: 'rain', enabled: true, volume: 40 }));
    expect(app.audio.layers.rain).toBeGreaterThan(before);
    expect(app.audio.fadeS).toBeLessThan(0.1);

    await app.run(previewEnded());
    expect(app.audio.layers).toEqual(mixGains(mix.layers, null));
  });

  test('stops when it is deleted, and Forest is selected', async () => {
    const app = await playing();
    await app.run(deleteMix(mix));
    expect([app.audio.layers, app.storage.json('settings').lastSoundscapeRef]).toEqual([
      null,
      'forest-coach',
    ]);
  });
});

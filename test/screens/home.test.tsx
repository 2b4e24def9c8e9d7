import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { savedChanged } from '@/store/slices/saved';

import { steady } from '../support/launch';
import { makeMix, makeTrip } from '../support/records';
import { gauge, happen, openApp, press, visit } from '../support/screens';

jest.mock('expo-keep-awake');

const returnFromSettings = (app, answers) =>
  happen(() => {
    app.lifecycle.setInFront(false);
    Object.assign(app.location.answers, answers);
    app.lifecycle.setInFront(true);
  });

test('speed shows in the chosen unit, and 15 s without a fix shows "No signal"', async () => {
  const app = await openApp({ settings: { unit: 'mph' } });
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('Start drive');
  expect(useKeepAwake).toHaveBeenCalled();

  await app.drive(steady(20, 11), steady(null, 14));
  expect(screen.getByTestId('speed')).toHaveTextContent('45mph');
  await app.drive(null);
  expect(screen.getByText('No signal')).toBeOnTheScreen();
  expect(gauge('Calm')).toBe(75);

  await app.drive(20, 20);
  expect(screen.queryByText('No signal')).toBeNull();
});

test('background location is explained before the system asks, while the sound already plays', async () => {
  const app = await openApp();
  app.location.forgetPrompts();
  await press('Start drive');
  expect(app.location.asked).toEqual({ foreground: true, background: false });
  expect(app.audio.layers).not.toBeNull();

  await press('Continue');
  expect([app.location.asked.background, app.speed.holds()]).toEqual([true, 1]);
});

test('"Not now" is remembered, and the banner leads back to the question', async () => {
  const app = await openApp();
  app.location.forgetPrompts();
  for (const name of ['Start drive', 'Not now', 'Stop', 'Start drive']) await press(name);
  expect(screen.queryByText('Score the whole drive')).toBeNull();

  await press('Allow location');
  expect(screen.getByText('Score the whole drive')).toBeOnTheScreen();
});

test.each([
  [{ foreground: 'denied' }, 'Scoring off: location needed', 'denied'],
  [{ foreground: 'approximate' }, 'Scoring off: precise location needed', 'approximate'],
  [{ enabled: false }, 'Scoring off: location is switched off', 'switchedOff'],
  [{ background: 'denied' }, 'Scoring pauses in the background', 'background'],
])('%j says "%s" until it is mended in the system’s settings', async (answers, banner, problem) => {
  const app = await openApp();
  const opened = jest.fn();
  app.location.onSettingsOpened(opened);
  Object.assign(app.location.answers, answers);
  await press('Start drive');
  expect(screen.getByText(banner)).toBeOnTheScreen();
  await press('Open settings');
  expect(opened).toHaveBeenCalledWith(problem);

  await returnFromSettings(app, { foreground: 'granted', background: 'granted', enabled: true });
  await app.drive(steady(20, 11));
  expect([screen.queryByText(banner), gauge('Calm')]).toEqual([null, 75]);
});

test('the coach switch changes a world to its other version, and is stored with a mix', async () => {
  const app = await openApp({ mixes: [makeMix('Night', { crickets: 40 })] });
  await press('Voice coach', 'switch');
  expect(app.storage.json('settings').lastSoundscapeRef).toBe('forest-sound');

  await happen(() => app.car.send({ type: 'playItem', id: 'id-Night' }));
  expect(screen.getByText('Night')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Mountain, Breezy' })).toBeOnTheScreen();
  await press('Voice coach', 'switch');
  expect(app.storage.json('mixes')).toMatchObject([{ coachEnabled: false }]);
});

describe('hearing the weather', () => {
  async function inStorm() {
    const app = await openApp();
    await happen(() => fireEvent.press(screen.getByText('Hear the weather')));
    await press(/Storm/, 'radio');
    return app;
  }

  test('plays and shows the storm, records nothing, and stops on closing', async () => {
    const app = await inStorm();
    expect(app.audio.layers.thunder).toBeGreaterThan(app.audio.layers.birds);
    expect(screen.getAllByRole('img', { name: 'Forest, Storm' })).not.toEqual([]);
    expect(app.speed.watching()).toEqual([]);

    await press('Close');
    expect([app.audio.layers, app.storage.data.size]).toEqual([null, 0]);
  });

  test('ends when a drive starts', async () => {
    const app = await inStorm();
    await happen(() => app.car.connect('projected'));
    await happen(() => app.car.send({ type: 'play' }));
    await happen(() => fireEvent.press(screen.getByText('Hear the weather')));
    await press(/Storm/, 'radio');

    await app.drive(20);
    expect([screen.queryByText('Hear the weather'), app.audio.layers.thunder]).toEqual([null, 0]);
  });
});

test('a built-in car gets one parked screen, with permissions, settings and Delete all data', async () => {
  const app = await openApp({ trips: [makeTrip(1)] });
  app.location.forgetPrompts();
  await returnFromSettings(app, {});
  await happen(() => app.car.connect('builtin'));
  expect(screen.getByText('Built-in detected')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open menu')).toBeNull();

  await press('Allow location');
  await press('Continue');
  expect(screen.getByText(/^Location is allowed/)).toBeOnTheScreen();
  await press('Strict', 'radio');
  expect(app.storage.json('settings').sensitivity).toBe('strict');
  await press('Delete all data');
  await press('Delete');
  expect(app.storage.data.size).toBe(0);
});

test('a render error offers a way back, while the drive and the sound go on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openApp();
  await press('Start drive');
  await visit('Trips');
  await happen(() => app.core.store.dispatch(savedChanged({ trips: [makeTrip(1, { startedAt: 'never' })] })));
  expect(screen.getByText(/ran into a problem/)).toBeOnTheScreen();

  await app.drive(steady(20, 21));
  expect(app.audio.layers).not.toBeNull();
  await press('Back to Home');
  expect(gauge('Calm')).toBe(80);
  logged.mockRestore();
});

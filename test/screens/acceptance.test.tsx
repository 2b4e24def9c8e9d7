import { screen } from '@testing-library/react-native';

import { steady } from '../support/launch';
import { makeTrip } from '../support/records';
import { gauge, openApp, press, visit } from '../support/screens';

async function driving(stored) {
  const app = await openApp(stored);
  await press('Start drive');
  return app;
}

test('check 5: harsh brake', async () => {
  const app = await driving();
  await app.drive(steady(15, 11));
  const before = gauge('Calm');
  await app.drive(10);
  expect(before - gauge('Calm')).toBe(12);
  expect(app.audio.lines()).toEqual(['brake']);

  await app.drive(steady(10, 120));
  await press('Stop');
  expect(app.storage.json('trips')).toMatchObject([{ harshBrakes: 1 }]);
});

test('check 6: sound-only mode', async () => {
  const app = await openApp();
  await press('Change soundscape');
  await press('Forest, Sound only', 'radio');
  await press('Start drive');
  await app.drive(steady(15, 21));
  expect(screen.getByText('Clear')).toBeOnTheScreen();
  const { rain } = app.audio.layers;

  await app.drive(10);
  expect(screen.getByText('Breezy')).toBeOnTheScreen();
  expect(app.audio.layers.rain).toBeGreaterThan(rain);
  expect(app.audio.spoken).toEqual([]);
});

test('check 7: smooth minute', async () => {
  const app = await driving();
  await app.drive(steady(20, 60));
  expect(app.audio.spoken).toEqual([]);
  await app.drive(20);
  expect(app.audio.lines()).toEqual(['praise_1']);

  await app.drive(steady(20, 59));
  await press('Stop');
  expect([app.audio.spoken.length, app.storage.json('trips')[0].smoothMinutes]).toEqual([1, 1]);
});

test('check 8: weather change', async () => {
  const app = await driving();
  await app.drive(steady(30, 4));
  expect(app.audio.layers.thunder).toBe(0);
  await app.drive(steady(25, 4), steady(20, 4), steady(15, 4), steady(10, 5));
  expect(gauge('Calm')).toBe(30);
  expect(screen.getByRole('img', { name: 'Forest, Rain' })).toBeOnTheScreen();
  expect(app.audio.layers.thunder).toBeGreaterThan(Math.max(...Object.values(app.audio.layers)) / 3);
});

test('check 9: trip summary', async () => {
  const app = await driving();
  await app.drive(steady(12, 100), steady(8, 100), steady(11, 100));
  await press('Stop');

  const shown = (pillar) =>
    Number(screen.getByLabelText(new RegExp(`^${pillar} \\d+$`)).props.accessibilityLabel.split(' ')[1]);
  const weighted =
    0.25 * shown('Smoothness') +
    0.2 * (shown('Eco') + shown('Anticipation') + shown('Comfort')) +
    0.15 * shown('Focus');
  expect(weighted).toBeLessThan(95);
  expect(gauge('Drive score')).toBe(Math.round(weighted));
  expect(screen.getByText('5 min · 3.1 km')).toBeOnTheScreen();
});

test('check 10: short trip', async () => {
  const app = await driving({ trips: [makeTrip(3)] });
  await app.drive(steady(20, 60));
  await press('Stop');
  expect(screen.getByText(/^Trip not saved: it was shorter/)).toBeOnTheScreen();

  await visit('Trips');
  expect(screen.getAllByLabelText(/Score \d+$/)).toHaveLength(1);
  expect(app.storage.json('trips')).toEqual([makeTrip(3)]);
});

test('check 11: permission refused', async () => {
  const app = await openApp();
  app.location.answers.foreground = 'denied';
  await press('Start drive');
  expect(app.audio.layers.birds).toBeGreaterThan(0);
  expect(screen.getByText('Scoring off: location needed')).toBeOnTheScreen();
});

import { randomLcg } from 'd3-random';

import { replayTrip } from '@/dev/replay-trip';
import { inventDrive } from '@/dev/sample-data';

import { expect, test } from './fixtures';

const AUDIBLE = 0.01;

function loadDrive(app, samples) {
  const rows = samples.map(({ t, speedMps, accuracyM }) => `${t},${speedMps},${accuracyM}`);
  const buffer = Buffer.from(['t_ms,speed_mps,accuracy_m', ...rows].join('\n'));
  return app.bench
    .getByLabel('Load a recorded drive')
    .setInputFiles({ name: 'drive.csv', mimeType: 'text/csv', buffer });
}

test('a drive is heard through all four weathers, scored, and still in Trips after a reload', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    const scene = document.querySelector('[aria-label^="Forest, "]');
    window.scenes = new Set([scene.ariaLabel]);
    new MutationObserver(() => window.scenes.add(scene.ariaLabel)).observe(scene, { attributes: true });
  });
  await app.press('Start drive');
  await expect.poll(() => app.probe('level()')).toBeGreaterThan(AUDIBLE);

  await app.work('×10');
  await expect(app.control('Stop')).toContainText(/3:\d\d/, { timeout: 90_000 });
  expect(await page.evaluate(() => window.scenes.size)).toBe(4);
  await app.press('Stop');
  const score = await app.control('Drive score', 'progressbar').getAttribute('aria-valuenow');
  await expect.poll(() => app.probe('rendering()')).toBe(false);

  await page.reload();
  await app.visit('Trips');
  await expect(app.phone.getByRole('button', { name: `Score ${score}` })).toBeVisible();
});

test('a file loaded in the workbench gives the same trip as its replay', async ({ app }) => {
  const samples = inventDrive(0, 400, 0.5, randomLcg(0.7)).filter(({ t }) => t < 100_000 || t > 130_000);
  await loadDrive(app, samples);
  await app.work('×60');
  await app.press('Start drive');
  await expect(app.phone.getByText('Trip Summary')).toBeVisible({ timeout: 90_000 });

  const [trip] = await app.stored('trips');
  expect(trip).toEqual({ ...replayTrip(samples, trip.id), startedAt: trip.startedAt, endedAt: trip.endedAt });
  expect(trip.harshBrakes).toBeGreaterThan(0);
});

test('the pedals’ keys and the signal switch reach the app', async ({ app, page }) => {
  await app.work('Pedals');
  await app.work('×10');
  await app.press('Start drive');
  await page.keyboard.down('ArrowUp');
  await expect(app.phone.getByTestId('speed')).toHaveText(/^([4-9]|\d\d)\dkm/);
  await page.keyboard.up('ArrowUp');
  await app.work('Lose the GPS signal', 'switch');
  await expect(app.phone.getByText('No signal')).toBeVisible();
});

test.describe('with real clips', () => {
  /** Starts a drive at these speeds, and returns what plays so many seconds of it. */
  async function startScripted(app, page, ...speeds) {
    await page.clock.install();
    await page.reload();
    await loadDrive(
      app,
      speeds.flat().map((speedMps, second) => ({ t: second * 1000, speedMps, accuracyM: 5 })),
    );
    await app.control('Start drive').waitFor();
    await page.clock.pauseAt(Date.now() + 600_000);
    await app.press('Start drive');
    await expect.poll(() => app.probe('level()')).toBeGreaterThan(AUDIBLE);
    return (seconds) => page.clock.runFor(seconds * 1000);
  }
  const clipsFetched = (app) => app.requests.flatMap((url) => /voice\/([\w-]+\/\w+)/.exec(url)?.[1] ?? []);
  const calm = (app) => app.control('Calm', 'progressbar');
  const BRAKING = [Array(21).fill(15), Array(110).fill(10)];

  test('check 5: harsh brake', async ({ app, page }) => {
    const drive = await startScripted(app, page, ...BRAKING);
    await drive(20);
    await expect(calm(app)).toHaveAttribute('aria-valuenow', '80');
    await drive(1);
    await expect(calm(app)).toHaveAttribute('aria-valuenow', '68');
    await expect.poll(() => app.probe('clips.length')).toBe(1);
    expect(clipsFetched(app)).toEqual(['en/brake']);

    await drive(110);
    await expect.poll(() => app.stored('trips')).toMatchObject([{ status: 'completed', harshBrakes: 1 }]);
  });

  test('check 6: sound-only mode', async ({ app, page }) => {
    await app.press('Voice coach', 'switch');
    const drive = await startScripted(app, page, ...BRAKING);
    await drive(20);
    await expect(app.control('Forest, Clear', 'img')).toBeVisible();
    await drive(1);
    await expect(app.control('Forest, Breezy', 'img')).toBeVisible();
    await drive(70);
    expect([await app.probe('clips'), clipsFetched(app)]).toEqual([[], []]);
  });

  test('check 7: smooth minute', async ({ app, page }) => {
    const drive = await startScripted(app, page, Array(100).fill(20), Array(30).fill(18.5));
    await drive(60);
    await expect.poll(() => app.probe('clips.length')).toBe(1);
    await drive(70);
    await expect.poll(() => app.stored('trips')).toMatchObject([{ status: 'completed', smoothMinutes: 1 }]);
    expect(clipsFetched(app)).toEqual(['en/praise_1']);
  });

  test('the clip follows a change of language, in Settings and on the road', async ({ app }) => {
    await app.visit('Settings');
    await app.drag(app.control('Coach volume', 'slider'), 0.8, 0.6);
    await expect.poll(() => app.probe('clips.length')).toBe(1);

    await app.phone.getByRole('button', { name: 'Language' }).click();
    await app.press('Deutsch', 'radio');
    await app.work('Project the phone');
    await app.work('×10');
    await app.work('Car play');
    await expect.poll(() => app.probe('clips.length')).toBeGreaterThan(1);
    expect(clipsFetched(app).slice(0, 2)).toEqual(['en/praise_1', 'de/brake']);
  });
});

test('check 12: car controls', async ({ app }) => {
  const card = app.bench.getByRole('group', { name: 'Media card' });
  await app.work('Project the phone');
  await app.work('Ocean With coach');
  await expect(card).toContainText('Ocean');
  await app.work('Car next');

  await expect(card).toContainText('Mountain');
  await expect(card.locator('img').last()).toHaveAttribute('src', /mountain/);
  await expect(app.phone.getByText('Projected')).toBeVisible();
  await expect(app.phone.getByText('Windchimes and waterfall air')).toBeVisible();
  await expect.poll(() => app.probe('level()')).toBeGreaterThan(AUDIBLE);

  await app.bench.getByLabel('Voice request').fill('play forest');
  await app.work('Say it');
  await expect(card).toContainText('Forest');
});

test('Trips keeps its place, and mounts no more rows, while a summary covers it', async ({ app }) => {
  await app.work('Load sample trips');
  await app.visit('Trips');
  const rows = app.phone.getByLabel(/Score \d+$/);
  await rows.first().hover();
  const label = await rows.nth(9).getAttribute('aria-label');
  await expect(app.control(label)).not.toBeInViewport();

  await app.press(label);
  await app.control('Back').hover();
  expect(await rows.count()).toBeLessThan(30);

  await app.press('Back');
  await expect(app.control(label)).toBeInViewport();
});

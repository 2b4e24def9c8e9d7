import { expect, test } from './fixtures';

const THUMB_PX = 20;

async function setLayer(app, sound, volume) {
  await app.press(sound, 'switch');
  const slider = app.control(`${sound} volume`, 'slider');
  const { width, height } = await app.restingBox(slider);
  await slider.click({ position: { x: THUMB_PX / 2 + ((width - THUMB_PX) * volume) / 100, y: height / 2 } });
}

async function saveNight(app) {
  await app.visit('Mixer');
  await setLayer(app, 'Rain', 60);
  await setLayer(app, 'Crickets', 30);
  await app.saveAs('Night');
}

const cards = (app) => app.phone.getByRole('button', { name: /With coach|Sound only/ });

test('check 1: empty app', async ({ app }) => {
  await app.visit('My Mixes');
  await expect(app.phone.getByText('No saved mixes yet')).toBeVisible();
  await app.visit('Trips');
  await expect(app.phone.getByText('Your scored drives will appear here.')).toBeVisible();
});

test('check 2: save a mix', async ({ app }) => {
  await app.work('Load sample mixes');
  await saveNight(app);
  await app.visit('My Mixes');
  await expect(cards(app).first()).toHaveAccessibleName('Night With coach Rain 60 Crickets 30');
});

test('check 3: one-tap load', async ({ app, page }) => {
  await saveNight(app);
  await page.reload();
  await app.visit('My Mixes');
  await cards(app).click();
  await expect(cards(app)).toContainText('Playing');
  await expect.poll(() => app.probe('loops()')).toBe(2);
  await expect.poll(() => app.probe('level()')).toBeGreaterThan(0.005);

  await app.visit('Mixer');
  await expect(app.phone.getByRole('switch', { checked: true })).toHaveCount(3);
  await expect(app.control('Rain volume', 'slider')).toHaveAttribute('aria-valuenow', '60');
  await expect(app.control('Crickets volume', 'slider')).toHaveAttribute('aria-valuenow', '30');
});

test('check 4: empty mix', async ({ app }) => {
  await app.visit('Mixer');
  await app.press('Save');
  await expect(app.phone.getByRole('alert')).toContainText('Turn on at least one sound');
  expect(await app.stored('mixes')).toBeNull();
});

test('names show as they were typed, in toasts, lists and sheets', async ({ app }) => {
  const names = ['<b>Cafe\u0301</b> & 🌙', '{{x}} {{name}} $t(common.save) $&', 'ليلة هادئة'];
  await app.visit('Mixer');
  await app.press('Rain', 'switch');
  for (const name of names) {
    await app.saveAs(`  ${name} `);
    await expect(app.phone.getByRole('alert')).toContainText(`Saved “${name}”`);
    await expect(app.sheet).toBeHidden();
  }

  await app.visit('My Mixes');
  for (const name of names) {
    await expect(app.phone.getByText(name, { exact: true })).toBeVisible();
    await app.press(`More actions for ${name}`);
    await app.press('Delete');
    await expect(app.phone.getByText(`“${name}” will be gone for good.`)).toBeVisible();
    await app.press('Cancel');
    await expect(app.sheet).toHaveCount(0);
  }
});

test('a swipe and a long press both offer Edit, Rename and Delete, and neither plays the mix', async ({
  app,
}) => {
  await app.work('Load sample mixes');
  await app.visit('My Mixes');
  const offered = app.phone.getByRole('button', { name: /^(Edit|Rename|Delete)$/ });

  await app.drag(cards(app).nth(1), 0.8, 0.1);
  await expect(offered).toHaveCount(3);
  await app.press('Rename');
  await app.sheet.getByRole('textbox').fill('Shore');
  await app.sheet.getByRole('textbox').press('Enter');
  await expect(cards(app).nth(1)).toContainText('Shore');

  await cards(app).nth(2).click({ delay: 1500 });
  await expect(offered).toHaveCount(3);
  await app.press('Edit');
  await expect(app.phone.getByText('Editing “Alpine evening”')).toBeVisible();
  expect(await app.probe('loops()')).toBe(0);
});

test('a slider can be set by keyboard', async ({ app }) => {
  await app.visit('Mixer');
  const slider = app.control('Wind volume', 'slider');
  for (const key of ['Home', 'PageUp', 'PageUp', 'ArrowRight']) await slider.press(key);
  await expect(slider).toHaveAttribute('aria-valuenow', '21');
});

test('a backup survives Delete all data', async ({ app, page }) => {
  await app.work('Load sample mixes');
  await app.visit('Settings');
  const mixes = await app.stored('mixes');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export backup')]);

  await app.press('Delete all data');
  await app.press('Delete');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Import backup')]);
  await chooser.setFiles(await download.path());
  await expect(app.phone.getByRole('alert')).toContainText('4 mixes added.');
  expect(await app.stored('mixes')).toEqual(mixes);
});

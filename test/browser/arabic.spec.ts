import { expect, test } from './fixtures';

test.use({ locale: 'ar' });

const centreOf = ({ x, width }) => x + width / 2;

test('the drawer opens from the right', async ({ app }) => {
  const middle = centreOf(await app.phone.boundingBox());
  expect(centreOf(await app.restingBox(app.control(app.text.common.openMenu)))).toBeGreaterThan(middle);
  await app.press(app.text.common.openMenu);
  expect(centreOf(await app.restingBox(app.control(app.text.trips.title)))).toBeCloseTo(middle + 55, -1);
});

test('a slider grows to the left, by pointer and by keyboard', async ({ app }) => {
  await app.visit(app.text.mixer.title);
  const slider = app.phone.getByRole('slider').first();
  await app.drag(slider, 0.5, 0);
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  const thumb = await slider.locator('> div').nth(1).boundingBox();
  expect(thumb.x).toBeCloseTo((await slider.boundingBox()).x, -1);

  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '99');
});

test('a mix is swiped to the right, and shows its actions on the left', async ({ app }) => {
  await app.work('Load sample mixes');
  await app.visit(app.text.mixes.title);
  const card = app.phone.getByRole('button', { name: /^Coast road/ });
  const closed = await app.restingBox(card);
  await app.drag(card, 0.2, 0.9);

  expect((await app.restingBox(app.control(app.text.common.delete))).x).toBeCloseTo(closed.x, -1);
  const edit = await app.restingBox(app.control(app.text.common.edit));
  await expect.poll(async () => (await card.boundingBox()).x).toBeCloseTo(edit.x + edit.width, -1);
});

import { test as base, expect } from '@playwright/test';

import { TRANSLATIONS } from '@/locales';

export { expect };

/** The app and its workbench as a person uses them. */
function driver(page, text) {
  const phone = page.getByRole('main');
  const bench = page.getByRole('complementary');
  const control = (name, role = 'button') => phone.getByRole(role, { name, exact: true });
  const sheet = phone.getByRole('dialog');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  /** Where something is once it has stopped moving and nothing covers it. */
  async function restingBox(locator) {
    await locator.hover();
    return locator.boundingBox();
  }

  return {
    text,
    phone,
    bench,
    sheet,
    control,
    requests,
    restingBox,
    press: (name, role) => control(name, role).click(),
    work: (name, role = 'button') => bench.getByRole(role, { name, exact: true }).click(),
    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),
    probe: (question) => page.evaluate(`audioProbe.${question}`),

    async visit(title) {
      await control(text.common.openMenu).click();
      await control(title).click();
      await expect(phone.getByRole('button', { name: text.common.closeMenu })).toBeHidden();
    },
    async closeSheet() {
      await sheet.getByRole('button', { name: text.common.close, exact: true }).click();
      await expect(sheet).toBeHidden();
    },
    /** Drags across something, between two fractions of its width. */
    async drag(locator, from, to) {
      const { x, y, width, height } = await restingBox(locator);
      await page.mouse.move(x + width * from, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * to, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
    async saveAs(name) {
      await control(text.common.save).click();
      await expect(sheet.getByRole('textbox')).toBeFocused();
      await sheet.getByRole('textbox').selectText();
      await page.keyboard.type(name);
      await sheet.getByRole('button', { name: text.common.save }).click();
    },
  };
}

/** Every test also fails on a console error, or a request that leaves localhost. */
export const test = base.extend({
  app: async ({ page, locale }, provide) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    const app = driver(page, TRANSLATIONS[locale] ?? TRANSLATIONS.en);

    await page.addInitScript({ path: 'dev/audio-probe.js' });
    await page.goto('/');
    await app.control(app.text.home.start).waitFor();
    await provide(app);

    expect(errors).toEqual([]);
    expect(app.requests.filter((url) => !/^(blob:)?http:\/\/localhost:/.test(url))).toEqual([]);
  },
});

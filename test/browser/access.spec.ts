import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';

const row = (app, name) => app.phone.getByRole('button', { name }).first().click();

/** Each step leads on from the one before to another screen, sheet or state. */
const TOUR = {
  Home: async () => {},
  drawer: (app) => app.press('Open menu'),
  'empty My Mixes': (app) => app.press('My Mixes'),
  'empty Trips': (app) => app.visit('Trips'),
  'World picker': (app) => app.visit('Home').then(() => app.press('Change soundscape')),
  'weather sheet': (app) => app.press('Back').then(() => row(app, 'Hear the weather')),
  'Mixer with an error toast': (app) =>
    app
      .closeSheet()
      .then(() => app.visit('Mixer'))
      .then(() => app.press('Save')),
  'name sheet with its error': (app) => app.press('Rain', 'switch').then(() => app.saveAs(' ')),
  'name clash': (app) =>
    app
      .closeSheet()
      .then(() => app.work('Load sample mixes'))
      .then(() => app.saveAs('Coast road')),
  'My Mixes': (app) =>
    app
      .closeSheet()
      .then(() => app.visit('My Mixes'))
      .then(() => row(app, /^Coast road/)),
  'mix actions': (app) => app.press('More actions for Coast road'),
  confirmation: (app) => app.press('Delete').then(() => app.control('Cancel').hover()),
  'Mixer with work set aside': (app) => app.press('Cancel').then(() => app.visit('Mixer')),
  Trips: (app) => app.work('Load sample trips').then(() => app.visit('Trips')),
  'Trip Summary': (app) => row(app, /Score \d+$/),
  'pillar sheet': (app) => row(app, 'Comfort'),
  Settings: (app) =>
    app
      .closeSheet()
      .then(() => app.press('Back'))
      .then(() => app.visit('Settings')),
  'language sheet': (app) => row(app, 'Language'),
  About: (app) => app.closeSheet().then(() => app.press('About')),
  Licences: (app) => app.press('Licences'),
  'licence sheet': (app) => row(app, /inter/),
  'Home again': (app) =>
    app
      .closeSheet()
      .then(() => app.press('Back'))
      .then(() => app.press('Back'))
      .then(() => app.visit('Home')),
  'background location sheet': (app) =>
    app.work('Ask again, as on a first launch').then(() => app.press('Start drive')),
  'Home on a drive, with a banner': (app) => app.press('Not now'),
  'parked screen': (app) => app.work('Built-in'),
};

function smallTargets() {
  return [...document.querySelectorAll('main :is(button, input, [role=switch], [role=radio], [role=slider])')]
    .filter((control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('no screen or sheet has a serious axe violation, or a target under 44 points', async ({
      app,
      page,
    }) => {
      test.slow();
      for (const [place, arrive] of Object.entries(TOUR)) {
        await arrive(app);
        await page.waitForTimeout(400);
        const { violations } = await new AxeBuilder({ page }).include('main').analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(
              ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
            ),
            place,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(smallTargets), place).toEqual([]);
      }
    });
  });
}

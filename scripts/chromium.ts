import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The Chromium that is already installed. Playwright downloads none. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
  return { executablePath };
}

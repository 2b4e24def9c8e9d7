import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

const PORT = 8093;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1360, height: 900 },
    locale: 'en-IE',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});

import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS } from './e2e/support/browser';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'screens.ts', timeout: 900_000, workers: 1 },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 1194, height: 834 },
    locale: 'en-US',
    hasTouch: true,
    launchOptions: BROWSER_LAUNCH_OPTIONS,
  },
  webServer: {
    command: `sirv ${PREVIEW_DIRECTORY} --single --maxage 3600 --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});

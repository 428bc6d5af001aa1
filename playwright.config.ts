import { defineConfig } from '@playwright/test';

import { APP_URL } from './e2e/support/environment';
import { findChromium } from './e2e/support/findChromium';

// These drive only the server, so they do not wait for the app's export.
const serverSpecs = ['stormPush.spec.ts'];

export default defineConfig({
  testDir: 'e2e',
  // The exported app has its ports compiled in, so tests cannot run in parallel.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Without a GPU, Chromium renders the globe in software.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  // Pass --no-deps to reuse the previous build and export.
  projects: [
    { name: 'build-server', testMatch: 'buildServer.setup.ts', timeout: 0 },
    { name: 'export-app', testMatch: 'exportApp.setup.ts', timeout: 0 },
    { name: 'server', testMatch: serverSpecs, dependencies: ['build-server'] },
    { name: 'app', testIgnore: serverSpecs, dependencies: ['build-server', 'export-app'] },
  ],
});

import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { APP_URL } from './e2e/support/environment';
import { findChromium } from './e2e/support/findChromium';

// These drive only the server, so they do not wait for the app's export.
const serverSpecs = ['stormPush.spec.ts'];

const setupOptions = { testDir: path.join(__dirname, 'e2e/support'), timeout: 0 };
export const setupProjects = [
  { name: 'build-server', testMatch: 'buildServer.setup.ts', ...setupOptions },
  { name: 'export-app', testMatch: 'exportApp.setup.ts', ...setupOptions },
];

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
    // The 3D views then draw only when something changes.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  // Pass --no-deps to reuse the previous build and export.
  projects: [
    ...setupProjects,
    { name: 'server', testMatch: serverSpecs, dependencies: ['build-server'] },
    { name: 'app', testIgnore: serverSpecs, dependencies: ['build-server', 'export-app'] },
  ],
});

import { defineConfig } from '@playwright/test';

import browserTestConfig, { setupProjects } from '../../playwright.config';

const dependencies = setupProjects.map(({ name }) => name);

/** The generators run as Playwright projects, on the fixtures of the browser tests. */
export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  timeout: 0,
  reportSlowTests: null,
  use: { ...browserTestConfig.use, actionTimeout: 120_000, locale: 'en-IE' },
  projects: [
    ...setupProjects,
    { name: 'screenshots', testMatch: 'generateScreenshots.ts', dependencies },
    { name: 'video', testMatch: 'generateVideo.ts', dependencies },
  ],
});

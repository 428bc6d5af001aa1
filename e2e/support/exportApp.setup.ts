import { test as setup } from '@playwright/test';
import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from '@dev/commands/serverProcess';

import { TEST_PORT_OFFSET } from './environment';

setup('export the dev entry for the browser', () => {
  // Metro caches in TMPDIR and does not key on inlined variables, so each offset needs its own.
  const cacheDirectory = path.join(tmpdir(), `ovalis-export-${TEST_PORT_OFFSET}`);
  mkdirSync(cacheDirectory, { recursive: true });

  execSync('npx expo export dev --platform web', {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_PORT_OFFSET: String(TEST_PORT_OFFSET),
      EXPO_PUBLIC_DEV_LIVE: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: cacheDirectory,
    },
    stdio: 'inherit',
  });
});

import { test as setup } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { CARGO_OPTIONS } from '@dev/commands/serverProcess';

setup('build the server', () => {
  execFileSync('cargo', ['build', ...CARGO_OPTIONS], { stdio: 'inherit' });
});

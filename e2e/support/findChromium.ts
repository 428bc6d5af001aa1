import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The path in CHROMIUM_PATH, or else that of the first Chromium on PATH. */
export function findChromium(): string {
  const env: Record<string, string | undefined> = process.env;
  if (env.CHROMIUM_PATH) return env.CHROMIUM_PATH;
  const executablePath = (env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('The browser tests need Chromium. Put it on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

import type { ConsoleMessage, Page } from '@playwright/test';

/** Returns an array that receives every uncaught exception, logged error and WebGL error. */
export function collectPageErrors(page: Page): string[] {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (isAppError(message)) errorMessages.push(message.text());
  });
  return errorMessages;
}

/** Chromium logs an invalid GL call as a warning, and a failed request as an error. */
function isAppError(message: ConsoleMessage): boolean {
  if (message.type() === 'warning') return /GL_INVALID|WebGL: INVALID/.test(message.text());
  return message.type() === 'error' && !message.text().startsWith('Failed to load resource');
}

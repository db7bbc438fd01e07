import { randomBytes } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

// Chromium logs every 4xx response and dropped connection, which tests cause on purpose.
// Reanimated's development build announces the reduced motion that e2e/screens sets.
const IGNORED_CONSOLE_PATTERN =
  /^Failed to load resource|GL Driver Message|Reduced motion setting/;

export const test = baseTest.extend<{ app: AppDriver }>({
  baseURL: process.env.PREVIEW_URL,

  /** Drives the app, and fails the test on a console error or warning. */
  async app({ page, context }, use) {
    // Each test is a separate client for the server's per-address rate limits.
    await context.setExtraHTTPHeaders({
      'X-Forwarded-For': `2001:db8:${randomBytes(2).toString('hex')}::1`,
    });
    const consoleMessages: string[] = [];
    page.on('pageerror', error => consoleMessages.push(String(error.stack)));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !IGNORED_CONSOLE_PATTERN.test(message.text())) {
        consoleMessages.push(message.text());
      }
    });
    await use(new AppDriver(page));
    expect(consoleMessages).toEqual([]);
  },
});

export { expect };

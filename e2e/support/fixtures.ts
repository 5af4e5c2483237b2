import { test as baseTest, expect } from '@playwright/test';
import { randomInt } from 'node:crypto';
import type { Language } from '../../src/domain/language';
import { Preview } from './preview';

interface Fixtures {
  language: Language;
  /** Matches the console errors that a test provokes, such as a failed request. */
  expectedError: RegExp | undefined;
  preview: Preview;
}

/** Fails on any unexpected console error. */
export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],
  expectedError: [undefined, { option: true }],
  // The server has production limits and trusts a proxy on loopback, so each test is its own client.
  extraHTTPHeaders: ({ extraHTTPHeaders }, runTest) =>
    runTest({
      ...extraHTTPHeaders,
      'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}`,
    }),
  preview: async ({ expectedError, language, page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !expectedError?.test(message.text())) {
        errors.push(message.text());
      }
    });

    await runTest(new Preview(page, language));

    expect(errors).toEqual([]);
  },
});

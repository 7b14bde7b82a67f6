import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs this for every failed request, including the refusals that a test provokes. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

/** Playwright's `test`, which here also fails if the page throws or logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()) && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
        problems.push(message.text());
      }
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export { expect };

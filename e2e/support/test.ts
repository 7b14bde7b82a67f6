import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs these for every failed request or socket, including the refusals that a test provokes. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

async function runWithConsoleCheck(page, runTest) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type()) && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });

  await runTest(page);

  expect(problems).toEqual([]);
}

/** Playwright's `test`, which here also fails if a page throws or logs a warning or an error. */
export const test = baseTest.extend({
  page: ({ page }, runTest) => runWithConsoleCheck(page, runTest),
  secondDevicePage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runWithConsoleCheck(page, runTest);
    await page.close();
  },
});

export { expect };

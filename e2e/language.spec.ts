import { callApi, createMember } from './support/api';
import { launchApp, openTab, relaunchApp } from './support/app';
import { expect, test } from './support/test';

async function switchToArabic(page) {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
}

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('acceptance check 12: Arabic mirrors the layout and translates the labels', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Account');
  const { width } = page.viewportSize();
  const englishTabX = await getCenterX(page.getByRole('tab', { name: 'Account' }));
  expect(await getCenterX(page.getByText('System', { exact: true }))).toBeGreaterThan(width / 2);

  await switchToArabic(page);

  await expect(page.getByRole('heading', { name: 'التفضيلات' })).toBeVisible();
  expect(await getCenterX(page.getByRole('tab', { name: 'حسابي' }))).toBeCloseTo(width - englishTabX, 0);
  expect(await getCenterX(page.getByText('حسب النظام'))).toBeLessThan(width / 2);
});

test("a member's language is saved to the profile", async ({ page }) => {
  const session = await createMember();
  await launchApp(page, { session });
  await openTab(page, 'Account');

  await switchToArabic(page);

  await expect.poll(() => callApi('GET', '/me', { session })).toMatchObject({ language: 'ar' });
});

test("a member's language persists across a relaunch", async ({ page }) => {
  await launchApp(page, { session: await createMember() });
  await openTab(page, 'Account');
  await switchToArabic(page);
  await page.getByRole('tab', { name: 'حسابي' }).waitFor();

  await relaunchApp(page);

  await expect(page.getByRole('tab', { name: 'حسابي' })).toBeVisible();
});

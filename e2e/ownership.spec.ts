import { getRow, openSection, signInToConsole } from './support/adminConsole';
import { createMember, createUniqueName, PHOTO_PATH } from './support/api';
import { getButton, getField, launchApp, openTab, relaunchApp } from './support/app';
import { expect, test } from './support/test';

/** Returns the store's deep link path. */
async function createUnclaimedStore(consolePage, name) {
  await openSection(consolePage, 'Stores');
  await consolePage.getByRole('link', { name: 'New store' }).click();
  await consolePage.getByRole('textbox', { name: 'Name' }).fill(name);
  await consolePage.getByRole('combobox', { name: 'Category' }).click();
  await consolePage.getByRole('option', { name: 'Bakeries' }).click();
  await consolePage.getByRole('textbox', { name: 'Coordinates' }).fill('54.09, 12.14');
  await getButton(consolePage, 'Publish').click();
  const sharePath = await getRow(consolePage, name).getByRole('link', { name: 'Public page' }).getAttribute('href');
  return sharePath.replace('/share', '');
}

async function requestOwnership(page) {
  await getButton(page, 'Request ownership').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getField(page, 'Your phone number').fill('030 23125999');
  await getButton(page, 'Send request').click();
  await page.getByText('We are checking your request').waitFor();
}

async function approveRequest(consolePage, name) {
  await openSection(consolePage, 'Ownership');
  await getButton(getRow(consolePage, name), 'Approve').click();
  await getButton(consolePage.getByRole('dialog'), 'Approve').click();
}

test('a member takes over a store that the operator listed', async ({ page, secondDevicePage: consolePage }) => {
  const name = createUniqueName('Bakery');
  await signInToConsole(consolePage);
  await launchApp(page, { session: await createMember(), path: await createUnclaimedStore(consolePage, name) });

  await requestOwnership(page);
  await approveRequest(consolePage, name);
  await consolePage.getByText('The member is being notified').waitFor();

  await relaunchApp(page);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'My stores' }).click();
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
});

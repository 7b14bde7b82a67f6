import { json } from 'node:stream/consumers';

import { callApi, createMember, createPublishedStore } from './support/api';
import { getButton, launchApp, openTab } from './support/app';
import { expect, test } from './support/test';
import { buyCoins } from './support/wallet';

test('an owner is warned about 100 coins, deletes the account and becomes a visitor', async ({ page }) => {
  const session = await createMember();
  const store = await createPublishedStore(session);
  await buyCoins(session);
  await launchApp(page, { session });
  await openTab(page, 'Account');

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You will lose 100 coins')).toBeVisible();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Create an account')).toBeVisible();
  await expect(callApi('GET', '/me', { session })).rejects.toThrow('responded with 401');
  await expect(callApi('GET', `/stores/${store.id}`)).rejects.toThrow('responded with 404');
});

test('a member exports their data as a JSON file', async ({ page }) => {
  const session = await createMember('ليلى');
  await launchApp(page, { session });
  await openTab(page, 'Account');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();

  const download = await downloadEvent;
  expect(await json(await download.createReadStream())).toMatchObject({ profile: { displayName: 'ليلى' } });
});

import { callApi, createMember, createPublishedStore } from './support/api';
import { getButton, launchApp, openStoreShortcut, relaunchApp } from './support/app';
import { findCity } from './support/cities';
import { dropNextResponse } from './support/network';
import { test as baseTest, expect } from './support/test';
import { buyCoins } from './support/wallet';

/** A city that has no demo stores and in which no other test promotes a store. */
const RIGA = findCity('Riga');

const test = baseTest.extend({
  /** An owner whose account is deleted afterwards, so that no promotion outranks that of the next run. */
  owner: async ({}, runTest) => {
    const session = await createMember();
    await runTest(session);
    await callApi('DELETE', '/me', { session });
  },
});

/** The smallest pack has 100 coins, so the excess is spent on a store that is then deleted. */
async function setCoinBalance(session, coinBalance) {
  await buyCoins(session);
  const { id: targetId } = await createPublishedStore(session);
  for (let balance = 100; balance > coinBalance; balance -= 10) {
    await callApi('POST', '/promotions', { session, body: { targetType: 'store', targetId, plan: 'day1' } });
  }
  await callApi('DELETE', `/stores/${targetId}`, { session });
}

async function selectSevenDayPlan(page) {
  await openStoreShortcut(page, 'Promote');
  await page.getByRole('radio', { name: '7 days' }).click();
}

test('acceptance check 4: 40 coins do not buy day7, and a link leads to the Wallet', async ({ page, owner }) => {
  await setCoinBalance(owner, 40);
  await createPublishedStore(owner);
  await launchApp(page, { session: owner });

  await selectSevenDayPlan(page);

  await expect(page.getByText('Insufficient coins for this promotion.')).toBeInViewport();
  await expect(getButton(page, 'Promote now for 50 coins')).toBeHidden();
  await getButton(page, 'Get coins in the Wallet').click();
  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible();
});

test('acceptance check 5: day7 from 60 coins leaves 10, and the store ranks first as promoted', async ({
  page,
  owner,
}) => {
  await setCoinBalance(owner, 60);
  const nearerStore = await createPublishedStore(await createMember(), { lat: RIGA.lat, lng: RIGA.lng });
  const store = await createPublishedStore(owner, { lat: RIGA.lat + 0.02, lng: RIGA.lng });
  await launchApp(page, { session: owner, preferences: { cityId: RIGA.id }, locationPermission: 'blocked' });

  await selectSevenDayPlan(page);
  await getButton(page, 'Promote now for 50 coins').click();
  await expect(page.getByRole('button', { name: /\b10 coins/ })).toBeVisible();

  await relaunchApp(page);
  await getButton(page, 'Restaurants').click();
  const results = page.getByRole('button', { name: /^Store \w{8}/ });
  await expect(results.filter({ hasText: nearerStore.name })).toBeVisible();
  await expect(results.first()).toContainText(store.name);
  await expect(results.first()).toContainText('Promoted');
});

test('a top-up from Promote buys the smallest sufficient pack, and returns to the chosen plan', async ({
  page,
  owner,
}) => {
  await buyCoins(owner);
  await createPublishedStore(owner);
  await launchApp(page, { session: owner });
  await openStoreShortcut(page, 'Promote');
  await page.getByRole('radio', { name: '30 days' }).click();

  await getButton(page, 'Get coins in the Wallet').click();
  await page.getByRole('button', { name: /^Buy 100 coins/ }).click();
  await getButton(page, 'Pay').click();

  await expect(getButton(page, 'Promote now for 150 coins')).toBeVisible();
});

test('a retry after a lost response charges once', async ({ page, owner }) => {
  await buyCoins(owner);
  await createPublishedStore(owner);
  await launchApp(page, { session: owner });
  await selectSevenDayPlan(page);
  await dropNextResponse(page, '**/promotions');

  await getButton(page, 'Promote now for 50 coins').click();
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Your promotion is live')).toBeVisible();
  expect(await callApi('GET', '/me', { session: owner })).toMatchObject({ coinBalance: 50 });
});

test('a promotion whose response was lost is reported after a restart', async ({ page, owner }) => {
  await buyCoins(owner);
  await createPublishedStore(owner);
  await launchApp(page, { session: owner });
  await selectSevenDayPlan(page);
  await dropNextResponse(page, '**/promotions');
  await getButton(page, 'Promote now for 50 coins').click();
  await getButton(page, 'Try again').waitFor();

  await relaunchApp(page);
  await openStoreShortcut(page, 'Promote');

  await expect(page.getByText('Your last promotion went through')).toBeVisible();
});

/** A position whose local time is hours from midnight, so that a test does not span two of its store's days. */
function pickDaytimePosition() {
  const tokyo = { lat: 35.68, lng: 139.69 };
  const newYork = { lat: 40.71, lng: -74.01 };
  return new Date().getUTCHours() < 12 ? tokyo : newYork;
}

test('acceptance check 9: a member who opens a store twice in a day is one view', async ({
  page,
  secondDevicePage,
  owner,
}) => {
  const store = await createPublishedStore(owner, pickDaytimePosition());
  const waitForVisit = () => secondDevicePage.waitForResponse(`**/stores/${store.id}/visit`);
  const session = await createMember('Samer');
  await Promise.all([waitForVisit(), launchApp(secondDevicePage, { session, path: `/stores/${store.id}` })]);
  await Promise.all([waitForVisit(), secondDevicePage.reload()]);

  await launchApp(page, { session: owner });
  await openStoreShortcut(page, 'Analytics');

  await expect(page.getByLabel('Views: 1', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: /\. 1 view$/ })).toBeChecked();
});

import { callApi, createMember, createPublishedStore } from './support/api';
import { getButton, launchApp, launchFreshInstall, openTab, relaunchApp } from './support/app';
import { findCity } from './support/cities';
import { test as baseTest, expect } from './support/test';

const test = baseTest.extend({
  /** Deletes the store afterwards: a second one at the same coordinates would turn its pin into a cluster. */
  createStoreIn: async ({}, runTest) => {
    const session = await createMember();
    let store;
    await runTest(async ({ lat, lng }) => {
      store = await createPublishedStore(session, { lat, lng, description: 'Fresh bread every morning.' });
      return store;
    });
    if (store) {
      await callApi('DELETE', `/stores/${store.id}`, { session });
    }
  },
});

async function measurePinOffsetFromCenter(page, storeName) {
  const pin = await page.getByTestId('map').getByLabel(storeName).boundingBox();
  const map = await page.getByTestId('map').boundingBox();
  return Math.hypot(pin.x + pin.width / 2 - (map.x + map.width / 2), pin.y + pin.height - (map.y + map.height / 2));
}

test('acceptance check 2: after a denial there is no prompt, and the map centres on the profile city', async ({
  page,
  createStoreIn,
}) => {
  const store = await createStoreIn(findCity('Lisbon'));
  await launchFreshInstall(page);
  await page.getByText('English', { exact: true }).click();
  await getButton(page, 'Skip').click();
  await getButton(page, "Don't allow").click();
  await page.getByPlaceholder('Search for a city or country').fill('Lisbon');
  await page.getByRole('button', { name: 'Lisbon' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await relaunchApp(page);
  await openTab(page, 'Map');

  await expect(getButton(page, 'Open settings')).toBeVisible();
  expect(await measurePinOffsetFromCenter(page, store.name)).toBeLessThan(3);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a pin opens a preview card, which leads to the store', async ({ page, createStoreIn }) => {
  const city = findCity('Helsinki');
  const store = await createStoreIn(city);
  await launchApp(page, { locationPermission: 'blocked', preferences: { cityId: city.id } });
  await openTab(page, 'Map');

  await getButton(page, store.name).click();
  await getButton(page, 'View store').click();

  await expect(page.getByText(store.description)).toBeVisible();
});

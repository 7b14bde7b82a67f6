import { callApi, createUniqueEmail, createUniqueName, PASSWORD, PHOTO_PATH, receiveMailedCode } from './support/api';
import { getButton, getField, launchApp, openTab } from './support/app';
import { findCity } from './support/cities';
import { signUp } from './support/signIn';
import { test as baseTest, expect } from './support/test';

// Each test has a city without other stores, whose pins would merge with its own into a cluster.
const BILBAO = findCity('Bilbao');
const TALLINN = findCity('Tallinn');
const PORTO = findCity('Porto');

const test = baseTest.extend({
  /** The address to sign up with. Its stores are deleted afterwards, which empties the city for the next run. */
  ownerEmail: async ({}, runTest) => {
    const email = createUniqueEmail();
    await runTest(email);

    const session = await callApi('POST', '/auth/login', { body: { email, password: PASSWORD } });
    const { data: stores } = await callApi('GET', '/me/stores', { session });
    await Promise.all(stores.map(({ id }) => callApi('DELETE', `/stores/${id}`, { session })));
  },
});

async function verifyEmail(page, email) {
  await getField(page, 'Verification code').fill(await receiveMailedCode(email));
}

async function fillStoreForm(page, storeName) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'My stores' }).click();
  await getButton(page, 'Add a store for free').click();
  await getField(page, 'Store name').fill(storeName);
  await getButton(page, 'Category').click();
  await page.getByRole('radio', { name: 'Bakeries' }).click();
  await getButton(page, 'Set the location').click();
  await page.getByRole('dialog').getByTestId('map').click();
  await getButton(page, 'Confirm location').click();
  await getButton(page, 'When you are open').click();
  await page.getByRole('switch', { name: 'Sunday' }).click();
}

async function addPhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
}

async function publishStore(page) {
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
}

test('acceptance check 3: a store needs a photo to be published, and then has a store pin on the map', async ({
  page,
  ownerEmail,
}) => {
  const storeName = createUniqueName('Jasmine');
  await launchApp(page, { locationPermission: 'blocked', preferences: { cityId: BILBAO.id } });
  await signUp(page, ownerEmail);
  await verifyEmail(page, ownerEmail);
  await fillStoreForm(page, storeName);

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Add at least one photo.')).toBeInViewport();

  await addPhoto(page);
  await publishStore(page);
  await openTab(page, 'Map');
  await expect(getButton(page, storeName)).toHaveAttribute('data-testid', 'marker-store');
});

test('an unverified owner verifies the address and then publishes the same store', async ({ page, ownerEmail }) => {
  const storeName = createUniqueName('Jasmine');
  await launchApp(page, { locationPermission: 'blocked', preferences: { cityId: TALLINN.id } });
  await signUp(page, ownerEmail);
  await getButton(page, 'Later').click();
  await fillStoreForm(page, storeName);
  await addPhoto(page);

  await getButton(page, 'Publish').click();
  await verifyEmail(page, ownerEmail);
  await publishStore(page);

  await expect(page.getByRole('button', { name: 'My stores' })).toContainText('1 store');
});

test('a new owner publishes a store, and a visitor finds it on Home, Map, Radar and Search', async ({
  page,
  ownerEmail,
}) => {
  const storeName = createUniqueName('Jasmine');
  const storeRow = page.getByRole('button', { name: storeName }).filter({ hasText: storeName });
  await launchApp(page, { locationPermission: 'blocked', preferences: { cityId: PORTO.id } });

  await test.step('the owner publishes and signs out', async () => {
    await signUp(page, ownerEmail);
    await verifyEmail(page, ownerEmail);
    await fillStoreForm(page, storeName);
    await getButton(page, 'Specialty and description').click();
    await getField(page, 'Description').fill('Flatbread from a clay oven.');
    await addPhoto(page);
    await publishStore(page);
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });

  await test.step('Home lists the store', async () => {
    await openTab(page, 'Home');
    // Signing out has removed the owner's city.
    await page.getByPlaceholder('Search for a city or country').fill('Porto');
    await page.getByRole('button', { name: /^Porto Portugal/ }).click();
    await expect(storeRow).toBeVisible();
  });

  await test.step('Map shows its pin', async () => {
    await openTab(page, 'Map');
    await expect(getButton(page.getByTestId('map'), storeName)).toBeVisible();
  });

  await test.step('Radar lists it', async () => {
    await getButton(page, 'Radar').click();
    await expect(storeRow).toBeVisible();
  });

  await test.step('Search finds and opens it', async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Search stores, products, services').click();
    await page.getByRole('searchbox').fill('jasmine');
    await storeRow.click();
    await expect(page.getByText('Flatbread from a clay oven.')).toBeVisible();
  });
});

import { callApi, createMember, createPublishedStore } from './support/api';
import { getButton, launchApp, openTab } from './support/app';
import { signInFromPrompt } from './support/signIn';
import { expect, test } from './support/test';

async function pressFavoriteAndSignIn(page, store, user) {
  await launchApp(page, { path: `/stores/${store.id}` });
  await getButton(page, 'Add to favourites').click();

  const favoriteResponse = page.waitForResponse(`**/stores/${store.id}/favorite`);
  await signInFromPrompt(page, user);
  await favoriteResponse;
}

async function openFavorites(page) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await page.getByRole('button', { name: /^Favourites/ }).click();
}

test("a visitor's favorite is added after sign-in", async ({ page }) => {
  const store = await createPublishedStore(await createMember());
  const session = await createMember('Samer');

  await pressFavoriteAndSignIn(page, store, session.user);
  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await openFavorites(page);
  await expect(page.getByRole('button', { name: store.name })).toBeVisible();
});

test("a visitor's favorite is retained when their account already has it", async ({ page }) => {
  const store = await createPublishedStore(await createMember());
  const session = await createMember('Samer');
  await callApi('PUT', `/stores/${store.id}/favorite`, { session });

  await pressFavoriteAndSignIn(page, store, session.user);

  expect(await callApi('GET', '/me/favorite-ids', { session })).toEqual({ storeIds: [store.id] });
});

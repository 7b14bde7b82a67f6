import { createMember, createPublishedStore } from './support/api';
import { getButton, launchApp } from './support/app';
import { findCity } from './support/cities';
import { expect, test } from './support/test';

/** A city that has no demo stores and that no other test uses. */
const STAVANGER = findCity('Stavanger');

test('acceptance check 11: a spoken category word fills the search field and lists results', async ({ page }) => {
  const owner = await createMember();
  const { id: cityId, lat, lng } = STAVANGER;
  const grocery = await createPublishedStore(owner, { category: 'grocery', lat, lng });
  const restaurant = await createPublishedStore(owner, { category: 'restaurant', lat, lng });
  await launchApp(page, { preferences: { language: 'ar', cityId }, locationPermission: 'blocked' });

  await getButton(page, 'البحث بالصوت').click();
  await getButton(page, 'Allow').click();
  await page.getByLabel('Spoken words').fill('بقالة');
  await getButton(page, 'Say it').click();

  await expect(page.getByRole('searchbox')).toHaveValue('بقالة');
  await expect(page.getByRole('button', { name: grocery.name })).toBeVisible();
  await expect(page.getByRole('button', { name: restaurant.name })).toBeHidden();
});

import { callApi, createMember, createPublishedStore, uploadPhoto } from './support/api';
import { getButton, launchApp } from './support/app';
import { expect, test } from './support/test';

test("scrolling a store's page loads the next page of its tab", async ({ page }) => {
  const session = await createMember();
  const store = await createPublishedStore(session);
  for (const title of ['Oldest item', ...Array(21).fill('Newer item')]) {
    await callApi('POST', `/stores/${store.id}/items`, { session, body: { title, price: 1, currency: 'EUR' } });
  }
  await launchApp(page, { path: `/stores/${store.id}?tab=items` });
  await page.getByText('Newer item').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByText('Oldest item').count()).toBe(1);
  }).toPass();
});

test('a drag to the right shows the next photo in Arabic', async ({ page }) => {
  const session = await createMember();
  const store = await createPublishedStore(session, {
    photos: [await uploadPhoto(session), await uploadPhoto(session)],
  });
  await launchApp(page, { path: `/stores/${store.id}`, preferences: { language: 'ar' } });
  await getButton(page, 'الصورة 1 من 2').hover({ position: { x: 40, y: 120 } });

  await page.mouse.down();
  await page.mouse.move(350, 120, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, 'الصورة 2 من 2')).toBeInViewport({ ratio: 1 });
});

import { createMember, createPublishedStore } from './support/api';
import { getButton, launchApp, relaunchApp } from './support/app';
import { API_URL } from './support/servers';
import { expect, test } from './support/test';

test('acceptance check 10: a cached store opens offline after a relaunch, and a rating is blocked', async ({
  page,
}) => {
  const store = await createPublishedStore(await createMember(), { description: 'Bread from the tandoor' });
  await launchApp(page, { session: await createMember('Samer'), path: `/stores/${store.id}` });
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cache.queries') ?? ''))
    .toContain(store.description);

  await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await relaunchApp(page);
  await page.getByRole('button', { name: store.name }).click();

  await expect(page.getByText(store.description)).toBeVisible();
  await expect(page.getByText('You are offline')).toBeVisible();

  await getButton(page, 'Rate').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Post rating').click();

  await expect(page.getByRole('alert')).toHaveText('Qareeb cannot be reached. Check your connection and try again.');
});

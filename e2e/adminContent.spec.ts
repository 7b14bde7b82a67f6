import { getRow, openSection, signInAdmin, signInToConsole, submitSignInForm } from './support/adminConsole';
import { callApi, createUniqueName, PHOTO_PATH } from './support/api';
import { getButton, getField, launchApp } from './support/app';
import { findCity } from './support/cities';
import { dropNextResponse } from './support/network';
import { expect, test } from './support/test';

/** Far from the preview's position, so that the landmark is on no other test's map. */
const OSLO = { cityId: findCity('Oslo').id, coordinates: `59°54'26"N 10°44'10"E` };

let title;

test.beforeEach(async ({ page }) => {
  title = createUniqueName('Console');
  await signInToConsole(page);
});

// Published content is visible to every other test.
test.afterEach(async () => {
  const session = await signInAdmin();
  for (const resource of ['news', 'landmarks', 'banners']) {
    const { data: entries } = await callApi('GET', `/admin/api/${resource}`, { session });
    for (const { id } of entries.filter(entry => (entry.title ?? entry.name) === title)) {
      await callApi('DELETE', `/admin/api/${resource}/${id}`, { session });
    }
  }
});

async function fillForm(page, section, linkName, textsByLabel) {
  await openSection(page, section);
  await page.getByRole('link', { name: linkName }).click();
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function uploadImage(page) {
  await page.getByLabel('Add an image').setInputFiles(PHOTO_PATH);
  await getButton(page, 'Remove image').waitFor();
}

async function fillBannerForm(page, link) {
  await fillForm(page, 'Banners', 'New banner', { Title: title, Link: link, Advertiser: 'Sununu Cargo' });
  await page.getByLabel('Ends at').fill('2099-12-31T23:00');
  await uploadImage(page);
}

async function publishEntry(page) {
  await getButton(page, 'Publish').click();
  await getRow(page, title).waitFor();
}

test('an article published in the console appears in the app', async ({ page }) => {
  await fillForm(page, 'News and videos', 'New post', { Title: title, Text: 'Forty publishers attend.' });
  await uploadImage(page);
  await publishEntry(page);

  await launchApp(page, { path: '/explore?section=articles' });
  await page.getByRole('button', { name: title }).click();

  await expect(page.getByText('Forty publishers attend.')).toBeVisible();
});

test('a video published in the console appears in the app', async ({ page }) => {
  await fillForm(page, 'News and videos', 'New post', { Title: title });
  await page.getByRole('radio', { name: 'Video' }).check();
  await page.getByLabel('YouTube address').fill('https://youtu.be/aB3_x-9Zq0w?si=tracking');
  await publishEntry(page);

  await launchApp(page, { path: '/explore?section=videos' });
  await page.getByRole('button', { name: title }).click();

  await expect(getButton(page, 'Play video')).toBeVisible();
});

test('a landmark published in the console appears in the app', async ({ page }) => {
  await fillForm(page, 'Landmarks', 'New landmark', {
    Name: title,
    Coordinates: OSLO.coordinates,
    Guide: 'A fortress above the harbour.',
  });
  await uploadImage(page);
  await publishEntry(page);

  await launchApp(page, {
    path: '/explore?section=landmarks',
    preferences: { cityId: OSLO.cityId },
    locationPermission: 'denied',
  });
  await page.getByRole('button', { name: title }).click();

  await expect(page.getByText('A fortress above the harbour.')).toBeVisible();
});

test('a banner published in the console appears in the app', async ({ page }) => {
  await fillBannerForm(page, 'https://example.com/cargo');
  await publishEntry(page);

  await launchApp(page);

  await expect(page.getByRole('link', { name: title })).toBeVisible();
});

test('a banner link that is not https is refused beside its field until it is corrected', async ({ page }) => {
  await fillBannerForm(page, 'http://example.com/cargo');
  await page.getByLabel('Starts at').fill('2099-01-01T09:00');
  const linkField = page.getByRole('textbox', { name: 'Link' });

  await getButton(page, 'Schedule').click();
  await expect(linkField).toHaveAccessibleDescription('Enter a full address that starts with https://');
  await linkField.fill('https://example.com/cargo');
  await getButton(page, 'Schedule').click();

  await expect(getRow(page, title)).toContainText('Scheduled');
});

test('Publish after a lost response creates one article', async ({ page }) => {
  await fillForm(page, 'News and videos', 'New post', { Title: title, Text: 'Forty publishers attend.' });
  await dropNextResponse(page, '**/admin/api/news');
  await getButton(page, 'Publish').click();
  await page.getByText('The server cannot be reached').waitFor();

  await publishEntry(page);

  await expect(getRow(page, title)).toHaveCount(1);
});

test('a date without a time is refused beside its field', async ({ page }) => {
  await fillForm(page, 'News and videos', 'New post', { Title: title, Text: 'Forty publishers attend.' });
  await page.getByLabel('Publish at').pressSequentially('01012099');

  await getButton(page, 'Publish').click();

  await expect(page.getByLabel('Publish at')).toHaveAccessibleDescription('Enter both the date and the time');
});

async function expireSession(page) {
  const session = await page.evaluate(() => JSON.parse(localStorage.getItem('admin.session')));
  await callApi('POST', '/auth/logout', { session });
}

async function fillArticleAndExpireSession(page) {
  await fillForm(page, 'News and videos', 'New post', { Title: title, Text: 'Forty publishers attend.' });
  await expireSession(page);
}

test("a banner's figures open after an expired sign-in", async ({ page }) => {
  await fillBannerForm(page, 'https://example.com/cargo');
  await page.getByLabel('Starts at').fill('2099-01-01T09:00');
  await getButton(page, 'Schedule').click();
  await getRow(page, title).waitFor();
  await expireSession(page);

  await getRow(page, title).getByRole('link', { name: 'Figures' }).click();
  await submitSignInForm(page);

  await expect(page.getByText('No figures yet')).toBeVisible();
});

test('the overview opens after an expired sign-in', async ({ page }) => {
  await page.getByText('Waiting for you').waitFor();
  await expireSession(page);

  await page.reload();
  await submitSignInForm(page);

  await expect(page.getByText('Waiting for you')).toBeVisible();
});

test('no error is queued between the notices of an expired sign-in and of the restored article', async ({ page }) => {
  await fillArticleAndExpireSession(page);

  await getButton(page, 'Publish').click();
  await submitSignInForm(page);

  const nextNotice = page.getByRole('alert').filter({ hasNotText: 'Your session has ended' });
  expect(await nextNotice.textContent()).toBe('Your unsaved changes have been restored');
});

test('an article is restored after an expired sign-in', async ({ page }) => {
  await fillArticleAndExpireSession(page);

  await getButton(page, 'Publish').click();
  await submitSignInForm(page);

  await expect(getField(page, 'Text')).toHaveValue('Forty publishers attend.');
});

test('a photo past the tenth is named as not added', async ({ page }) => {
  await fillForm(page, 'Landmarks', 'New landmark', {});

  await page.getByLabel('Add an image').setInputFiles(Array(11).fill(PHOTO_PATH));

  await expect(page.getByText('The limit is 10 photos. Not added: storefront.jpg')).toBeVisible();
});

test.describe('a scheduled article', () => {
  test.use({ timezoneId: 'Asia/Beirut' });

  let post;

  test.beforeEach(async ({ page }) => {
    const body = { kind: 'article', title, body: 'Soon.', publishedAt: '2099-01-01T07:00:00Z' };
    post = await callApi('POST', '/admin/api/news', { session: await signInAdmin(), body });
    await openSection(page, 'News and videos');
    await getRow(page, title).getByRole('link', { name: 'Edit' }).click();
  });

  test("is rescheduled in the browser's time zone", async ({ page }) => {
    await expect(page.getByLabel('Publish at')).toHaveValue('2099-01-01T09:00');

    await page.getByLabel('Publish at').fill('2099-02-03T18:30');
    await getButton(page, 'Save changes').click();

    await expect(getRow(page, title)).toContainText('3 Feb 2099, 18:30');
  });

  test("retains another administrator's edit of another field", async ({ page }) => {
    await getField(page, 'Text').fill('Next week.');
    const body = { ...post, publishedAt: '2099-02-03T16:30:00Z' };
    await callApi('PUT', `/admin/api/news/${post.id}`, { session: await signInAdmin(), body });

    await getButton(page, 'Save changes').click();
    await expect(page.getByLabel('Publish at')).toHaveValue('2099-02-03T18:30');
    await expect(getField(page, 'Text')).toHaveValue('Next week.');
    await getButton(page, 'Save changes').click();

    await expect(getRow(page, title)).toContainText('3 Feb 2099, 18:30');
  });

  test('counts as deleted when it is already gone', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await callApi('DELETE', `/admin/api/news/${post.id}`, { session: await signInAdmin() });

    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(page.getByText('Deleted', { exact: true })).toBeVisible();
  });

  test('is deleted after a confirmation', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await page.getByRole('listitem').first().waitFor();
    await expect(getRow(page, title)).toBeHidden();
  });
});

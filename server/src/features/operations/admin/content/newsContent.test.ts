import { expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postContent } from '../../../../../test/factories/admins.ts';
import { createNewsPost } from '../../../../../test/factories/content.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createUser } from '../../../../../test/factories/users.ts';

const FUTURE_TIME = '2100-01-01T00:00:00Z';

async function createSubscriber() {
  const subscriber = await createUser();
  await subscriber.api.patch('/me/notification-settings').send({ news: true }).expect(200);
  return subscriber;
}

it('does not serve a future article', async () => {
  await postContent(await createAdmin(), 'news', { publishedAt: FUTURE_TIME });

  const { body } = await visitorApi.get('/news');

  expect(body.data).toEqual([]);
});

it('lists a future article to administrators as scheduled', async () => {
  const admin = await createAdmin();
  await postContent(admin, 'news', { publishedAt: FUTURE_TIME });

  expect(await listAdminEntries(admin, 'news')).toMatchObject([{ status: 'scheduled' }]);
});

it('stores the id of a YouTube address that was pasted with a direction mark', async () => {
  const { body } = await postContent(await createAdmin(), 'news', {
    kind: 'video',
    videoUrl: '\u200F https://youtu.be/aB3_x-9Zq0w',
  });

  expect(body.videoId).toBe('aB3_x-9Zq0w');
});

it('rejects a video on another site', async () => {
  const { body } = await postContent(await createAdmin(), 'news', { kind: 'video', videoUrl: 'https://example.com/1' });

  expect(body.errors).toEqual([{ path: 'videoUrl', code: 'video_url_invalid' }]);
});

it('requires the body of an article', async () => {
  const { body } = await postContent(await createAdmin(), 'news', { body: ' ' });

  expect(body.errors).toEqual([{ path: 'body', code: 'required' }]);
});

it('filters the list by kind and title', async () => {
  const video = await createNewsPost({ kind: 'video', videoId: 'aB3_x-9Zq0w', title: 'معرض الكتاب' });
  await createNewsPost({ kind: 'video', videoId: 'aB3_x-9Zq0w', title: 'سوق رمضان' });
  await createNewsPost({ title: 'معرض الكتاب' });

  const posts = await listAdminEntries(await createAdmin(), 'news', { kind: 'video', q: 'كتاب' });

  expect(posts).toMatchObject([{ id: video.id }]);
});

it('notifies a subscriber of a new article', async () => {
  const subscriber = await createSubscriber();

  const { body: post } = await postContent(await createAdmin(), 'news');

  expect(await receiveNotifications(subscriber)).toMatchObject([{ postId: post.id }]);
});

it('notifies nobody of an edit to a published article', async () => {
  const admin = await createAdmin();
  const post = await createNewsPost();
  const subscriber = await createSubscriber();

  await admin.api
    .put(`/admin/api/news/${post.id}`)
    .send({ ...post, title: 'Corrected' })
    .expect(200);

  expect(await receiveNotifications(subscriber)).toEqual([]);
});

it('notifies a subscriber once of an article whose publication is retried', async () => {
  const admin = await createAdmin();
  const subscriber = await createSubscriber();
  const input = { kind: 'article', title: 'The book fair returns', body: 'Forty publishers attend.' };
  const postArticle = () => admin.api.post('/admin/api/news').set('Idempotency-Key', 'form-1').send(input).expect(201);

  await postArticle();
  await postArticle();

  expect(await receiveNotifications(subscriber)).toHaveLength(1);
});

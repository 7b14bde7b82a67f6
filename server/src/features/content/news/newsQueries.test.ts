import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createNewsPost } from '../../../../test/factories/content.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function listPosts(query = {}) {
  const { body } = await visitorApi.get('/news').query(query).expect(200);
  return body;
}

describe('GET /news', () => {
  it('orders posts by publication time, not by creation time', async () => {
    await createNewsPost({ title: 'Newer', publishedAt: '2021-01-01T00:00:00Z' });
    await createNewsPost({ title: 'Older', publishedAt: '2020-01-01T00:00:00Z' });

    const { data } = await listPosts();

    expect(data.map(post => post.title)).toEqual(['Newer', 'Older']);
  });

  it.each([
    ['omits a post until its publication time', '2030-01-01T08:59:59.999Z', 0],
    ['lists a post from its publication time', '2030-01-01T09:00:00Z', 1],
  ])('%s', async (_name, currentTime, expectedCount) => {
    await createNewsPost({ publishedAt: '2030-01-01T09:00:00Z' });
    setCurrentTime(currentTime);

    const { data } = await listPosts();

    expect(data).toHaveLength(expectedCount);
  });

  it('filters by kind', async () => {
    await createNewsPost();
    await createNewsPost({ kind: 'video', videoId: 'aqz-KE-bpKQ' });

    const { data } = await listPosts({ kind: 'video' });

    expect(data).toMatchObject([{ videoId: 'aqz-KE-bpKQ' }]);
  });

  it('pages through posts of one instant without a gap or a repeat', async () => {
    const posts = await Promise.all([createNewsPost(), createNewsPost(), createNewsPost()]);

    const firstPage = await listPosts({ limit: 2 });
    const secondPage = await listPosts({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.data, ...secondPage.data].map(post => post.id);
    expect(listedIds.sort()).toEqual(posts.map(post => post.id).sort());
  });

  it('omits the body', async () => {
    await createNewsPost();

    const { data } = await listPosts();

    expect(data[0]).not.toHaveProperty('body');
  });
});

describe('GET /news/:id', () => {
  it('returns the body', async () => {
    const post = await createNewsPost({ body: 'يعود المعرض.' });

    const response = await visitorApi.get(`/news/${post.id}`);

    expect(response.body.body).toBe('يعود المعرض.');
  });

  it('answers 404 for a future post', async () => {
    const post = await createNewsPost({ publishedAt: '2100-01-01T00:00:00Z' });

    const response = await visitorApi.get(`/news/${post.id}`);

    expect(response.status).toBe(404);
  });
});

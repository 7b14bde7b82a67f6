import { database } from '../testServer.ts';

export function insertRow(tableName, columns) {
  return database.insertInto(tableName).values(columns).returningAll().executeTakeFirstOrThrow();
}

export function createLandmark(columns = {}) {
  const defaults = { name: 'Brandenburg Gate', guide: 'Completed in 1791.', lat: 52.5163, lng: 13.3777, country: 'DE' };
  return insertRow('landmarks', { ...defaults, ...columns });
}

/** The post is a published article unless `columns` says otherwise. */
export function createNewsPost(columns = {}) {
  const defaults = { kind: 'article', title: 'The book fair returns', body: 'Forty publishers attend.' };
  return insertRow('newsPosts', { ...defaults, publishedAt: '2020-01-01T00:00:00Z', ...columns });
}

/** The banner is active on Home unless `columns` says otherwise. */
export async function createBanner(columns = {}) {
  const image = await insertRow('media', { uploaderId: null });
  return insertRow('banners', {
    imageId: image.id,
    targetUrl: 'https://example.com/cargo',
    placement: 'home',
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2100-01-01T00:00:00Z',
    ...columns,
  });
}

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createLandmark } from '../../../../test/factories/content.ts';

async function listLandmarks(query = {}) {
  const { body } = await visitorApi
    .get('/landmarks')
    .query({ lat: 50, lng: 10, ...query })
    .expect(200);
  return body;
}

describe('GET /landmarks', () => {
  it('lists landmarks at any distance, nearest first', async () => {
    await createLandmark({ name: 'Far', lat: -33, lng: 151 });
    await createLandmark({ name: 'Near', lat: 50.01, lng: 10 });

    const { data } = await listLandmarks();

    expect(data.map(landmark => landmark.name)).toEqual(['Near', 'Far']);
  });

  it.each([
    ['Brandenburger Tor بوابة في وسط برلين', true],
    ['A gate in central Berlin', false],
  ])('says whether the guide "%s" is Arabic', async (guide, expectedValue) => {
    await createLandmark({ guide });

    const { data } = await listLandmarks();

    expect(data[0].isGuideArabic).toBe(expectedValue);
  });

  it.each([
    ['برج إيفل', ['برج إيفل']],
    ['وين برج ايفل في باريس', ['برج إيفل']],
    ['Eiffel Tower', ['برج إيفل']],
    ['مسجد', ['مسجد باريس الكبير']],
    ['Moschee', ['مسجد باريس الكبير']],
    ['شاورما', []],
  ])('filters by the name %s', async (q, expectedNames) => {
    await createLandmark({ name: 'برج إيفل' });
    await createLandmark({ name: 'مسجد باريس الكبير' });

    const { data } = await listLandmarks({ q });

    expect(data.map(landmark => landmark.name)).toEqual(expectedNames);
  });

  it('gives the haversine distance', async () => {
    await createLandmark({ lat: 51, lng: 10 });

    const { data } = await listLandmarks();

    expect(data[0].distanceKm).toBeCloseTo(111.195, 3);
  });

  it('omits the landmarks beyond a given radius', async () => {
    await createLandmark({ name: 'Inside', lat: 50.044, lng: 10 });
    await createLandmark({ name: 'Outside', lat: 50.046, lng: 10 });

    const { data } = await listLandmarks({ radius: 5 });

    expect(data.map(landmark => landmark.name)).toEqual(['Inside']);
  });

  it('pages through landmarks at one position without a gap or a repeat', async () => {
    const landmarks = await Promise.all([createLandmark(), createLandmark(), createLandmark()]);

    const firstPage = await listLandmarks({ limit: 2 });
    const secondPage = await listLandmarks({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.data, ...secondPage.data].map(landmark => landmark.id);
    expect(listedIds).toEqual(landmarks.map(landmark => landmark.id).sort());
  });

  it('omits the guide', async () => {
    await createLandmark();

    const { data } = await listLandmarks();

    expect(data[0]).not.toHaveProperty('guide');
  });

  it('rejects a request without an origin', async () => {
    const response = await visitorApi.get('/landmarks');

    expect(response.body.errors.map(error => error.path)).toEqual(['lat', 'lng']);
  });
});

describe('GET /landmarks/:id', () => {
  it('returns the guide and the photos', async () => {
    const photoId = randomUUID();
    const landmark = await createLandmark({ guide: 'رمز برلين.', photoIds: [photoId] });

    const { body } = await visitorApi.get(`/landmarks/${landmark.id}`);

    expect(body).toMatchObject({ guide: 'رمز برلين.', photos: [expect.stringContaining(`/media/${photoId}.jpg`)] });
  });

  it('answers 404 for an unknown id', async () => {
    const response = await visitorApi.get(`/landmarks/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

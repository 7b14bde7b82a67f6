import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createBanner } from '../../../../test/factories/content.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function listBanners(placement) {
  const { body } = await visitorApi.get('/banners').query({ placement }).expect(200);
  return body.data;
}

describe('GET /banners', () => {
  it('lists the banners of the given placement only', async () => {
    await createBanner({ placement: 'home' });
    const mapBanner = await createBanner({ placement: 'map' });

    expect(await listBanners('map')).toMatchObject([{ id: mapBanner.id }]);
  });

  it.each([
    ['omits a banner before startsAt', '2029-12-31T23:59:59.999Z', 0],
    ['lists a banner from startsAt', '2030-01-01T00:00:00Z', 1],
    ['lists a banner until endsAt', '2030-01-31T23:59:59.999Z', 1],
    ['omits a banner from endsAt', '2030-02-01T00:00:00Z', 0],
  ])('%s', async (_name, currentTime, expectedCount) => {
    await createBanner({ startsAt: '2030-01-01T00:00:00Z', endsAt: '2030-02-01T00:00:00Z' });
    setCurrentTime(currentTime);

    expect(await listBanners('home')).toHaveLength(expectedCount);
  });

  it('rejects an unknown placement', async () => {
    const response = await visitorApi.get('/banners').query({ placement: 'wallet' });

    expect(response.status).toBe(422);
  });
});

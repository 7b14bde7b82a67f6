import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin } from '../../../../../test/factories/admins.ts';
import { createBanner } from '../../../../../test/factories/content.ts';
import { database, setCurrentTime } from '../../../../../test/testServer.ts';

const PERIOD = { startsAt: '2030-01-30T00:00:00Z', endsAt: '2030-02-03T00:00:00Z' };

function postEvent(banner, kind, deviceId = 'device-1') {
  return visitorApi.post(`/banners/${banner.id}/events`).send({ kind, deviceId });
}

async function getStatistics(banner, query = {}) {
  const admin = await createAdmin();
  const { body } = await admin.api.get(`/admin/api/banners/${banner.id}/statistics`).query(query).expect(200);
  return body;
}

beforeEach(() => setCurrentTime('2030-01-30T12:00:00Z'));

describe("a banner's counts", () => {
  it('include concurrent events of one device once', async () => {
    const banner = await createBanner(PERIOD);

    await Promise.all(['view', 'tap', 'view', 'tap'].map(kind => postEvent(banner, kind).expect(204)));

    expect((await getStatistics(banner)).totals).toEqual({ views: 1, taps: 1 });
  });

  it('include each device', async () => {
    const banner = await createBanner(PERIOD);

    await postEvent(banner, 'view');
    await postEvent(banner, 'view', 'device-2');

    expect((await getStatistics(banner)).totals).toEqual({ views: 2, taps: 0 });
  });

  it('include a device again on the next day', async () => {
    const banner = await createBanner(PERIOD);
    await postEvent(banner, 'view');
    setCurrentTime('2030-01-31T00:00:00Z');

    await postEvent(banner, 'view');

    expect((await getStatistics(banner)).days).toMatchObject([{ views: 1 }, { views: 1 }]);
  });

  it('exclude an event after endsAt', async () => {
    const banner = await createBanner(PERIOD);
    setCurrentTime(PERIOD.endsAt);

    expect((await postEvent(banner, 'view')).status).toBe(404);
  });

  it('survive an edit of the period', async () => {
    const banner = await createBanner(PERIOD);
    await postEvent(banner, 'view');

    await database.updateTable('banners').set({ startsAt: '2030-02-01T00:00:00Z' }).execute();

    expect((await getStatistics(banner)).totals.views).toBe(1);
  });
});

describe("a banner's statistics", () => {
  it('default to the days of its last month', async () => {
    const banner = await createBanner(PERIOD);
    setCurrentTime('2030-06-01T00:00:00Z');

    expect(await getStatistics(banner)).toMatchObject({
      months: ['2030-02', '2030-01'],
      days: [{ date: '2030-02-01' }, { date: '2030-02-02' }],
    });
  });

  it('are empty before startsAt', async () => {
    const banner = await createBanner({ startsAt: '2030-01-30T18:00:00Z' });

    expect(await getStatistics(banner)).toMatchObject({ month: null, days: [] });
  });

  it('are exported for the requested month', async () => {
    const banner = await createBanner({ ...PERIOD, advertiser: '=1+1', title: 'Parcels' });
    await postEvent(banner, 'tap');
    setCurrentTime('2030-02-02T00:00:00Z');
    const admin = await createAdmin();

    const { body } = await admin.api
      .get(`/admin/api/banners/${banner.id}/statistics-export?month=2030-01`)
      .responseType('blob');

    expect(await readSheet(body)).toEqual([
      ['Date (UTC)', 'Advertiser', 'Banner', 'Views', 'Taps'],
      ['2030-01-30', '=1+1', 'Parcels', 1, 1],
      ['2030-01-31', '=1+1', 'Parcels', 0, 0],
      ['Total', null, null, 1, 1],
    ]);
  });
});

import { expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postContent } from '../../../../../test/factories/admins.ts';
import { setCurrentTime } from '../../../../../test/testServer.ts';

const PERIOD = { startsAt: '2030-05-01T00:00:00Z', endsAt: '2030-06-01T00:00:00Z' };

it.each(['http://example.com', 'javascript:alert(1)', 'example.com', 'https://', 'https://bank.example@example.com'])(
  'rejects the targetUrl %s',
  async targetUrl => {
    const { body } = await postContent(await createAdmin(), 'banners', { targetUrl });

    expect(body.errors).toEqual([{ path: 'targetUrl', code: 'https_required' }]);
  },
);

it('accepts a targetUrl whose scheme is capitalized', async () => {
  const { body } = await postContent(await createAdmin(), 'banners', { targetUrl: 'Https://Example.com/Cargo' });

  expect(body.targetUrl).toBe('https://example.com/Cargo');
});

it('rejects an end before the start', async () => {
  const { body } = await postContent(await createAdmin(), 'banners', { ...PERIOD, endsAt: '2030-04-30T00:00:00Z' });

  expect(body.errors).toEqual([{ path: 'endsAt', code: 'end_before_start' }]);
});

it.each([
  ['2030-04-30T23:59:59Z', 'scheduled'],
  [PERIOD.startsAt, 'active'],
  [PERIOD.endsAt, 'expired'],
])('lists a banner at %s as %s', async (currentTime, status) => {
  const admin = await createAdmin();
  await postContent(admin, 'banners', PERIOD);
  setCurrentTime(currentTime);

  expect(await listAdminEntries(admin, 'banners')).toMatchObject([{ status }]);
});

it('does not serve an expired banner', async () => {
  await postContent(await createAdmin(), 'banners', PERIOD);
  setCurrentTime(PERIOD.endsAt);

  const { body } = await visitorApi.get('/banners?placement=home');

  expect(body.data).toEqual([]);
});

import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, postContent } from '../../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createUser } from '../../../../../test/factories/users.ts';

const BERLIN_AREA = { areaCenter: '52.520000, 13.405000', areaRadiusKm: 30 };
const POSITION_AT_29_KM = { lat: 52.78, lng: 13.405 };
const POSITION_AT_31_KM = { lat: 52.8, lng: 13.405 };

describe.each([
  ['banners', '/banners?placement=home'],
  ['news', '/news'],
])('%s', (resource, listPath) => {
  async function listEntries(position) {
    const { body } = await visitorApi.get(listPath).query(position).expect(200);
    return body.data;
  }

  it.each([
    ['are listed inside their area', POSITION_AT_29_KM, 1],
    ['are omitted outside their area', POSITION_AT_31_KM, 0],
    ['with an area are omitted without a position', {}, 0],
  ])('%s', async (_name, position, expectedCount) => {
    await postContent(await createAdmin(), resource, BERLIN_AREA);

    expect(await listEntries(position)).toHaveLength(expectedCount);
  });

  it.each([POSITION_AT_31_KM, {}])('without an area are listed with their advertiser at %j', async position => {
    await postContent(await createAdmin(), resource, { advertiser: 'Sununu Cargo' });

    expect(await listEntries(position)).toMatchObject([{ advertiser: 'Sununu Cargo' }]);
  });

  it('keep their area when the console saves them unchanged', async () => {
    const admin = await createAdmin();
    const { body: entry } = await postContent(admin, resource, BERLIN_AREA);

    const { body } = await admin.api.put(`/admin/api/${resource}/${entry.id}`).send(entry);

    expect(body).toMatchObject(BERLIN_AREA);
  });

  it.each(['areaCenter', 'areaRadiusKm'])('reject an area without %s', async path => {
    const { body } = await postContent(await createAdmin(), resource, { ...BERLIN_AREA, [path]: null });

    expect(body.errors).toEqual([{ path, code: 'required' }]);
  });
});

describe("a post's notification", () => {
  it.each([
    ['reaches a profile city inside its area', POSITION_AT_29_KM, 1],
    ['omits a profile city outside its area', POSITION_AT_31_KM, 0],
    ['omits a member without a city if it has an area', {}, 0],
  ])('%s', async (_name, position, expectedCount) => {
    const member = await createUser({ newsNotifications: true, ...position });

    await postContent(await createAdmin(), 'news', BERLIN_AREA);

    expect(await receiveNotifications(member)).toHaveLength(expectedCount);
  });

  it('names the advertiser', async () => {
    const member = await createUser({ newsNotifications: true, language: 'en' });

    await postContent(await createAdmin(), 'news', { title: 'Parcels', advertiser: 'Sununu' });

    expect(await receiveNotifications(member)).toMatchObject([{ body: 'Sponsored by Sununu: Parcels' }]);
  });
});

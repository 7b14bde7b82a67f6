import { expect, it } from 'vitest';

import { createAdmin, postContent } from '../../../../../test/factories/admins.ts';

async function postLandmark(fields) {
  const { body } = await postContent(await createAdmin(), 'landmarks', fields);
  return body;
}

it('derives the country from the coordinates', async () => {
  expect(await postLandmark({ coordinates: '48,8584 2,2945' })).toMatchObject({
    lat: 48.8584,
    country: 'FR',
    countryOverride: null,
  });
});

it('prefers the country that the administrator names', async () => {
  expect(await postLandmark({ countryOverride: 'at' })).toMatchObject({ country: 'AT', countryOverride: 'AT' });
});

it('rejects an unknown country code', async () => {
  const { errors } = await postLandmark({ countryOverride: 'QQ' });

  expect(errors).toEqual([{ path: 'countryOverride', code: 'invalid' }]);
});

it.each(['near the station', '30.0, -40.0'])(
  'rejects the coordinates "%s", which are in no country',
  async coordinates => {
    const { errors } = await postLandmark({ coordinates });

    expect(errors).toEqual([{ path: 'coordinates', code: 'coordinates_invalid' }]);
  },
);

import { describe, expect, it } from 'vitest';

import { createPhotoUrl } from '../../../../test/factories/media.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

async function postStore(fields) {
  const owner = await createUser();
  return owner.api.post('/stores').send({ name: 'Jasmine House', ...fields });
}

describe('store coordinates', () => {
  it('determine the time zone and the country', async () => {
    const response = await postStore(BERLIN);

    expect(response.body).toMatchObject({ timeZone: 'Europe/Berlin', countryCode: 'DE' });
  });

  it('are rejected when lng is missing', async () => {
    const response = await postStore({ lat: 52.52 });

    expect(response.body.errors).toEqual([{ path: 'lng', code: 'required' }]);
  });
});

describe('store phone', () => {
  it.each(['030 1234567', '0049 30 1234567', '+49 (0)30 / 123-4567', '٠٣٠ ١٢٣٤٥٦٧', '\u202A+49 30 1234567\u202C'])(
    'stores %j in Berlin as E.164',
    async phone => {
      const response = await postStore({ ...BERLIN, phone });

      expect(response.body.phone).toBe('+49301234567');
    },
  );

  it.each([
    ['Paris', { lat: 48.8566, lng: 2.3522, phone: '01 99 00 12 34' }, '+33199001234'],
    ['London', { lat: 51.5074, lng: -0.1278, phone: '020 7946 0123' }, '+442079460123'],
    ['Ceuta', { lat: 35.889, lng: -5.32, phone: '956 51 23 45' }, '+34956512345'],
    ['Réunion', { lat: -20.88, lng: 55.45, phone: '0262 16 12 34' }, '+262262161234'],
    ['Dearborn', { lat: 42.3223, lng: -83.1763, phone: '(313) 555-0123' }, '+13135550123'],
  ])('reads a local number in %s by its country', async (_city, fields, expectedPhone) => {
    const response = await postStore(fields);

    expect(response.body.phone).toBe(expectedPhone);
  });

  it('rejects a local number without coordinates', async () => {
    const response = await postStore({ phone: '030 1234567' });

    expect(response.body.errors).toEqual([{ path: 'phone', code: 'phone_country_unknown' }]);
  });

  it('rejects text that is not a number', async () => {
    const response = await postStore({ ...BERLIN, phone: 'call us' });

    expect(response.body.errors).toEqual([{ path: 'phone', code: 'phone_invalid' }]);
  });
});

describe('store hours', () => {
  it.each(['9:00-13:00,15:00-2:00', '٩:٠٠ – ١٣:٠٠، ١٥:٠٠ – ٠٢:٠٠', '09.00 - 13.00, 15.00 - 02.00'])(
    'normalizes %s',
    async typedHours => {
      const response = await postStore({ hours: { fri: typedHours } });

      expect(response.body.hours).toEqual({ fri: '09:00-13:00,15:00-02:00' });
    },
  );

  it.each(['09:00', '25:00-26:00', '09:60-10:00', '09:00-09:00', '24:00-02:00'])('rejects %s', async typedHours => {
    const response = await postStore({ hours: { mon: typedHours } });

    expect(response.body.errors).toEqual([{ path: 'hours.mon', code: 'hours_invalid' }]);
  });

  it('rejects an unknown day', async () => {
    const response = await postStore({ hours: { monday: '09:00-18:00' } });

    expect(response.body.errors).toEqual([{ path: 'hours', code: 'invalid' }]);
  });
});

describe('store photos', () => {
  it('returns the thumbnail of each photo, in the same order', async () => {
    const owner = await createUser();
    const photos = [await createPhotoUrl(owner), await createPhotoUrl(owner)];

    const response = await owner.api.post('/stores').send({ name: 'Jasmine House', photos });

    expect(response.body.photoThumbnails).toEqual(
      response.body.photos.map(url => url.replace('.jpg', '-thumbnail.webp')),
    );
  });

  it("rejects another member's upload", async () => {
    const response = await postStore({ photos: [await createPhotoUrl(await createUser())] });

    expect(response.body.errors).toEqual([{ path: 'photos', code: 'photo_unknown' }]);
  });

  it('rejects an external URL', async () => {
    const response = await postStore({ photos: ['https://example.com/photo.jpg'] });

    expect(response.body.errors).toEqual([{ path: 'photos', code: 'photo_unknown' }]);
  });
});

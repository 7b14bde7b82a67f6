import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { BERLIN, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

/** Like a browser, it ends the element at the first closing tag. */
async function fetchStructuredData(store) {
  const { text } = await visitorApi.get(`/share/stores/${store.id}`).expect(200);
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script/is.exec(text)[1]);
}

describe("a store's structured data", () => {
  it('describes the business and its location', async () => {
    const store = await createUnclaimedStore({ name: 'Cedar', category: 'cafe', address: 'Sonnenallee 84', ...BERLIN });

    expect(await fetchStructuredData(store)).toMatchObject({
      '@type': 'CafeOrCoffeeShop',
      name: 'Cedar',
      address: { streetAddress: 'Sonnenallee 84', addressCountry: 'DE' },
      geo: { latitude: BERLIN.lat, longitude: BERLIN.lng },
    });
  });

  it('has each period of the weekly and the special hours', async () => {
    setCurrentTime('2027-01-11T11:00:00Z');
    const store = await createUnclaimedStore({
      hours: { mon: '09:00-12:00,15:00-24:00' },
      specialHours: [{ startDate: '2027-01-18', endDate: '2027-01-19', hours: null }],
    });

    expect((await fetchStructuredData(store)).openingHoursSpecification).toMatchObject([
      { dayOfWeek: 'Monday', opens: '09:00', closes: '12:00' },
      { dayOfWeek: 'Monday', opens: '15:00', closes: '23:59' },
      { validFrom: '2027-01-18', validThrough: '2027-01-19', opens: '00:00', closes: '00:00' },
    ]);
  });

  it('has the average rating', async () => {
    const store = await createUnclaimedStore();
    await createRating({ targetType: 'store', targetId: store.id }, { stars: 4 });

    expect((await fetchStructuredData(store)).aggregateRating).toMatchObject({ ratingValue: 4, ratingCount: 1 });
  });

  it('has no rating for an unrated store', async () => {
    expect(await fetchStructuredData(await createUnclaimedStore())).not.toHaveProperty('aggregateRating');
  });

  it('has no location for a service-area store', async () => {
    const structuredData = await fetchStructuredData(await createUnclaimedStore({ serviceRadiusKm: 10 }));

    expect(JSON.stringify(structuredData)).not.toMatch(/"address"|"geo"/);
  });

  it('keeps markup in a name as text', async () => {
    const name = `Tom & Ali's "Café" </script><!-- <b>`;

    expect((await fetchStructuredData(await createUnclaimedStore({ name }))).name).toBe(name);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';

import { createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('the day of a Berlin store at 00:30 on 9 March', () => {
  const EXPECTED_DAY = { date: '2027-03-09', endsAt: '2027-03-09T23:00:00.000Z' };

  beforeEach(() => {
    setCurrentTime('2027-03-08T23:30:00Z');
  });

  it('is in each of its offers', async () => {
    const { offer } = await createStoreWithOffer();

    expect(offer.localDay).toEqual(EXPECTED_DAY);
  });

  it('is returned by GET /stores/:id/local-day', async () => {
    const { owner, store } = await createStoreWithOffer();

    expect((await owner.api.get(`/stores/${store.id}/local-day`)).body).toEqual(EXPECTED_DAY);
  });
});

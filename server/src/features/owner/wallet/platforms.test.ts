import { beforeEach, describe, expect, it } from 'vitest';

import { fakeReceiptVerifiers } from '../../../../dev/fakeReceiptVerifiers.ts';
import { visitorApi } from '../../../../test/apiClient.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createDevReceipt, postReceipt } from '../../../../test/factories/wallet.ts';
import { dependencies } from '../../../../test/testServer.ts';

describe('a server with App Store credentials only', () => {
  beforeEach(() => {
    dependencies.receiptVerifiers = { ios: fakeReceiptVerifiers.ios };
  });

  it('sells the three packs on ios alone', async () => {
    const response = await visitorApi.get('/wallet/packs');

    expect(response.body).toMatchObject({
      data: [{ coins: 100 }, { coins: 500 }, { coins: 1200 }],
      platforms: ['ios'],
    });
  });

  it('refuses an android order, before any payment', async () => {
    const buyer = await createUser();

    const response = await buyer.api.post('/wallet/orders').send({ packId: 'coins_100', platform: 'android' });

    expect(response.body.code).toBe('purchases_unavailable');
  });

  it('refuses an android receipt without calling it invalid', async () => {
    const buyer = await createUser();

    const response = await postReceipt(buyer, createDevReceipt(buyer), { platform: 'android' });

    expect(response.body.code).toBe('purchases_unavailable');
  });
});

describe('a server without store credentials', () => {
  it('refuses an order that names no platform', async () => {
    dependencies.receiptVerifiers = {};
    const buyer = await createUser();

    const response = await buyer.api.post('/wallet/orders').send({ packId: 'coins_100' });

    expect(response.body.code).toBe('purchases_unavailable');
  });
});

import { expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postCoinAdjustment } from '../../../../../test/factories/admins.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { getCoinBalance, grantCoins, listTransactions } from '../../../../../test/factories/wallet.ts';
import { database } from '../../../../../test/testServer.ts';

it("shows an adjustment with its reason in the member's wallet", async () => {
  const member = await createUser();

  await postCoinAdjustment(await createAdmin(), member, 500).expect(201);

  expect(await listTransactions(member)).toMatchObject([
    { type: 'adjustment', coins: 500, reason: 'Missing purchase' },
  ]);
});

it('records the amount in the audit log', async () => {
  const admin = await createAdmin();

  await postCoinAdjustment(admin, await createUser(), 500);

  expect(await listAdminEntries(admin, 'actions')).toMatchObject([
    { action: 'adjust_coins', coins: 500, reason: 'Missing purchase' },
  ]);
});

it.each([
  [-100, 201, 0],
  [-101, 409, 100],
  [0, 422, 100],
  [100_001, 422, 100],
])('answers %i coins on a balance of 100 with %i', async (coins, expectedStatus, expectedBalance) => {
  const member = await createUser();
  await grantCoins(member, 100);

  await postCoinAdjustment(await createAdmin(), member, coins).expect(expectedStatus);

  expect(await getCoinBalance(member)).toBe(expectedBalance);
});

it('applies simultaneous requests with one Idempotency-Key once', async () => {
  const admin = await createAdmin();
  const member = await createUser();

  await Promise.all([1, 2, 3].map(() => postCoinAdjustment(admin, member, 500, 'key').expect(201)));

  expect(await getCoinBalance(member)).toBe(500);
});

it('refuses an Idempotency-Key that was used for another amount', async () => {
  const admin = await createAdmin();
  const member = await createUser();
  await postCoinAdjustment(admin, member, 500, 'key');

  const { body } = await postCoinAdjustment(admin, member, 50, 'key');

  expect(body.code).toBe('idempotency_key_reused');
});

it('erases the reason from the ledger with the account', async () => {
  const member = await createUser();
  await postCoinAdjustment(await createAdmin(), member, 500);

  await member.api.delete('/me').expect(204);

  expect(await database.selectFrom('coinTransactions').select('reason').execute()).toEqual([{ reason: null }]);
});

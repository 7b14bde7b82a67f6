import { expect, it } from 'vitest';

import { createAdmin, listAdminEntries, suspendMember } from '../../../../../test/factories/admins.ts';
import { createOwnerWithStore, createPromotion } from '../../../../../test/factories/promotions.ts';
import { createStaffMember } from '../../../../../test/factories/staff.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { createOrder } from '../../../../../test/factories/wallet.ts';

it.each([' Samer.H@Example.org ', 'samer', 'احمد', 'حلبي'])('finds a member by %j', async q => {
  const member = await createUser({ email: 'samer.h@example.org', displayName: 'أحمد الحلبي' });

  expect(await listAdminEntries(await createAdmin(), 'users', { q })).toMatchObject([{ id: member.id }]);
});

it('filters the suspended members', async () => {
  const member = await createUser();
  const admin = await suspendMember(member);

  expect(await listAdminEntries(admin, 'users', { status: 'suspended' })).toMatchObject([{ id: member.id }]);
});

it("counts the staff of an owner's stores, and of no other store", async () => {
  const [{ owner, store }, { store: otherStore }] = [await createOwnerWithStore(), await createOwnerWithStore()];
  await createStaffMember(store, 'manager');
  await createStaffMember(otherStore, 'manager');

  const response = await (await createAdmin()).api.get(`/admin/api/users/${owner.id}`);

  expect(response.body.staffCount).toBe(1);
});

it("lists a member's pending purchase", async () => {
  const member = await createUser();
  const order = await createOrder(member);
  await createOrder(await createUser());

  expect(await listAdminEntries(await createAdmin(), `users/${member.id}/transactions`)).toMatchObject([
    { id: order.id, status: 'pending' },
  ]);
});

it("lists a member's promotions", async () => {
  const { owner, store } = await createOwnerWithStore();
  await createPromotion(owner, store);

  expect(await listAdminEntries(await createAdmin(), `users/${owner.id}/promotions`)).toMatchObject([
    { targetName: store.name, plan: 'day7' },
  ]);
});

it("finds stores by their owner's id", async () => {
  const { owner, store } = await createOwnerWithStore();
  await createOwnerWithStore();

  expect(await listAdminEntries(await createAdmin(), 'stores', { q: owner.id })).toMatchObject([{ id: store.id }]);
});

it.each(['authorId', 'reporterId'])('filters reports by %s', async filterName => {
  const reported = await createOwnerWithStore();
  const reporting = await createOwnerWithStore();
  const report = { targetType: 'store', reason: 'spam' };
  await reporting.owner.api.post('/reports').send({ ...report, targetId: reported.store.id });
  await reported.owner.api.post('/reports').send({ ...report, targetId: reporting.store.id });
  const memberIds = { authorId: reported.owner.id, reporterId: reporting.owner.id };

  const reports = await listAdminEntries(await createAdmin(), 'reports', {
    status: 'all',
    [filterName]: memberIds[filterName],
  });

  expect(reports).toMatchObject([{ targetId: reported.store.id }]);
});

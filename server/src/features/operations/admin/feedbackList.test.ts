import { expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { createUser } from '../../../../test/factories/users.ts';

it("lists a member's feedback with the account's name and address", async () => {
  const member = await createUser();
  await member.api.post('/feedback').send({ message: 'Please add Malmö' });

  const entries = await listAdminEntries(await createAdmin(), 'feedback');

  expect(entries).toMatchObject([{ message: 'Please add Malmö', senderName: 'Reem', senderEmail: member.email }]);
});

it("lists a visitor's feedback with the address given for a reply", async () => {
  await visitorApi.post('/feedback').send({ message: 'Thank you', contactEmail: 'samer@example.com' });

  const entries = await listAdminEntries(await createAdmin(), 'feedback');

  expect(entries).toMatchObject([{ senderName: null, senderEmail: 'samer@example.com' }]);
});

it("identifies the sender's account when the reply address differs from it", async () => {
  const member = await createUser();
  await member.api.post('/feedback').send({ message: 'I paid and got no coins', contactEmail: 'other@example.com' });

  const entries = await listAdminEntries(await createAdmin(), 'feedback');

  expect(entries).toMatchObject([{ senderId: member.id }]);
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createInvitation } from '../../../../test/factories/staff.ts';

async function getPage(invitationId) {
  return (await visitorApi.get(`/share/staff-invitations/${invitationId}`).expect(200)).text;
}

describe("an invitation's page", () => {
  it('links to the invitation in the app', async () => {
    const invitationId = randomUUID();

    expect(await getPage(invitationId)).toContain(`href="qareeb://staff-invitations/${invitationId}"`);
  });

  it('is the same for a real and an unknown invitation', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { id } = await createInvitation(owner, store);
    const unknownId = randomUUID();

    expect((await getPage(id)).replaceAll(id, unknownId)).toBe(await getPage(unknownId));
  });
});

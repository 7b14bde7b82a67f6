import { describe, expect, it } from 'vitest';

import { appleRequests, postAppleSignIn, unavailablePaths } from '../../../../test/identityServer.ts';
import { database, runQueuedJobs } from '../../../../test/testServer.ts';
import { removeIdentities } from './identityRemoval.ts';

async function removeNewAppleIdentity() {
  const { body: session } = await postAppleSignIn();
  await database.transaction().execute(transaction => removeIdentities(transaction, session.user.id));
}

function listRevocations() {
  return appleRequests.filter(request => request.path === '/auth/revoke');
}

describe('removeIdentities', () => {
  it("revokes Apple's refresh token", async () => {
    await removeNewAppleIdentity();

    await runQueuedJobs();

    expect(listRevocations()).toMatchObject([
      { client_id: 'com.qareeb.app', token: 'refresh-1', token_type_hint: 'refresh_token' },
    ]);
  });

  it('revokes the token once an outage at Apple has ended', async () => {
    await removeNewAppleIdentity();
    unavailablePaths.add('/auth/revoke');
    await runQueuedJobs();

    unavailablePaths.clear();
    await runQueuedJobs();

    expect(listRevocations()).toHaveLength(1);
  });
});

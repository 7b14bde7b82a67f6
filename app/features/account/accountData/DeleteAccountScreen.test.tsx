import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { readMemberValue, writeMemberValue } from '../../common/session/memberStorage';
import { DeleteAccountScreen } from './DeleteAccountScreen';

function renderDeletion(coinBalance = 0) {
  return renderScreen(DeleteAccountScreen, { user: buildUser({ coinBalance }) });
}

async function answerConfirmation(buttonName) {
  await pressControl('Delete my account');
  await pressControl(buttonName);
}

describe('DeleteAccountScreen', () => {
  it("warns with the server's balance when the stored one is stale", async () => {
    mockApi.onGet('/me').reply(200, buildUser({ coinBalance: 160 }));

    await renderDeletion(60);

    expect(await screen.findByText('You will lose 160 coins')).toBeOnTheScreen();
  });

  it('repeats the number of coins in the confirmation', async () => {
    await renderDeletion(160);

    await pressControl('Delete my account');

    expect(screen.getByText(/^You will lose 160 coins, and/)).toBeOnTheScreen();
  });

  it.each([0, -40])('has no coin warning for a balance of %d', async coinBalance => {
    await renderDeletion(coinBalance);

    expect(screen.queryByText(/You will lose/)).toBeNull();
  });

  it('tells a suspended member that the address cannot sign up again', async () => {
    await renderScreen(DeleteAccountScreen, { user: buildUser({ suspensionReason: 'Fake reviews' }) });

    expect(screen.getByText(/cannot sign up again/)).toBeOnTheScreen();
  });

  it("warns about customers' open claims", async () => {
    mockApi.onGet('/me/counts').reply(200, { customerClaimCount: 3 });

    await renderDeletion();

    expect(screen.getByText('Customers still hold 3 vouchers, which will stop working.')).toBeOnTheScreen();
  });

  it('says on the screen and in the confirmation that a once-unclaimed store stays listed', async () => {
    mockApi.onGet('/me/counts').reply(200, { customerClaimCount: 0, onceUnclaimedStoreCount: 1 });
    await renderDeletion();

    await pressControl('Delete my account');

    expect(screen.getAllByText(/stays listed with its reviews/, { includeHiddenElements: true })).toHaveLength(2);
  });

  it('warns in the confirmation when the open claims cannot be counted', async () => {
    mockApi.onGet('/me/counts').reply(500);
    await renderDeletion();

    await pressControl('Delete my account');

    expect(screen.getByText(/Any vouchers that customers still hold/)).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is declined', async () => {
    await renderDeletion();

    await answerConfirmation('Keep my account');

    expect(mockApi.history.delete).toEqual([]);
  });

  it('erases the stored token after the deletion', async () => {
    mockApi.onDelete('/me').reply(204);
    const { services } = await renderDeletion();

    await answerConfirmation('Delete for good');

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it("erases the member's drafts after the deletion", async () => {
    mockApi.onDelete('/me').reply(204);
    await writeMemberValue('user-1', 'draft.store.new', { name: 'Damascus Rose' });
    await renderDeletion();

    await answerConfirmation('Delete for good');

    expect(await readMemberValue('user-1', 'draft.store.new')).toBeNull();
  });

  it('reports the probable deletion when the token is rejected after a lost response', async () => {
    mockApi.onDelete('/me').networkErrorOnce();
    mockApi.onDelete('/me').replyOnce(...createProblemReply(401, 'unauthenticated'));
    await renderDeletion();
    await answerConfirmation('Delete for good');

    await pressControl('Delete for good');

    expect(screen.getByText(/most likely been deleted/)).toBeOnTheScreen();
  });

  it('stays signed in when the deletion fails', async () => {
    mockApi.onDelete('/me').networkError();
    const { services } = await renderDeletion();

    await answerConfirmation('Delete for good');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(await services.tokenStorage.readToken()).toBe('test-token');
  });
});

import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OwnershipRequestScreen } from './OwnershipRequestScreen';

const REQUESTS_PATH = '/stores/store-1/ownership-requests';

function renderRequestForm({ ownerId = null, user = buildUser() } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ ownerId }));
  return renderScreen(OwnershipRequestScreen, { user, params: { storeId: 'store-1' } });
}

async function sendRequest() {
  await fillFields({ 'Your phone number': '٠٣٠ ٢٣١٢٥٩٩٩', 'Note (optional)': 'Call after noon' });
  await pressControl('Send request');
}

describe('OwnershipRequestScreen', () => {
  it('sends the request and closes', async () => {
    mockApi.onPost(REQUESTS_PATH).reply(201, {});
    const { onNavigate } = await renderRequestForm();

    await sendRequest();

    expect(listRequestBodies('post', REQUESTS_PATH)).toMatchObject([
      { phone: '030 23125999', note: 'Call after noon' },
    ]);
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('preserves the input when the server refuses the request', async () => {
    mockApi.onPost(REQUESTS_PATH).reply(...createProblemReply(429, 'rate_limited'));
    await renderRequestForm();

    await sendRequest();

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue('030 23125999');
  });

  it('says that a present owner is told', async () => {
    await renderRequestForm({ ownerId: 'owner-1' });

    expect(screen.getByText(/This store has an owner/)).toBeOnTheScreen();
  });

  it('asks an unverified member to verify first', async () => {
    await renderRequestForm({ user: buildUser({ emailVerified: false }) });

    expect(screen.getByText('Verify your e-mail to send a request.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

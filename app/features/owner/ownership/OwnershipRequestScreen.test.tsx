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

describe('a request that follows a refused draft', () => {
  const DRAFT = buildStore({ id: 'draft-1', status: 'draft', formattedPhone: '+49 30 23125999' });

  async function sendRequestFromDraft() {
    mockApi.onGet('/stores/store-1').reply(200, buildStore({ ownerId: null, photos: [] }));
    mockApi.onGet('/stores/draft-1').reply(200, DRAFT);
    mockApi.onPost(REQUESTS_PATH).reply(201, {});
    mockApi.onDelete('/stores/draft-1').reply(204);
    const params = { storeId: 'store-1', draftStoreId: 'draft-1' };
    const view = await renderScreen(OwnershipRequestScreen, { user: buildUser(), params });
    await pressControl('Send request');
    return view;
  }

  it("sends the draft's photos and phone number", async () => {
    await sendRequestFromDraft();

    expect(listRequestBodies('post', REQUESTS_PATH)).toMatchObject([
      { photos: DRAFT.photos, phone: '+49 30 23125999' },
    ]);
  });

  it('deletes the draft after a confirmation', async () => {
    await sendRequestFromDraft();

    await pressControl('Delete the draft');

    expect(mockApi.history.delete).toMatchObject([{ url: '/stores/draft-1' }]);
  });

  it('closes without a deletion when the member keeps the draft', async () => {
    const { onNavigate } = await sendRequestFromDraft();

    await pressControl('Keep the draft');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
    expect(mockApi.history.delete).toEqual([]);
  });
});

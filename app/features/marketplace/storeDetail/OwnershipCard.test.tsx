import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OwnershipCard } from './OwnershipCard';

function renderCard({ ownerId = null, user } = {}) {
  return renderScreen(() => <OwnershipCard store={buildStore({ ownerId })} />, { user });
}

describe('OwnershipCard', () => {
  it.each([
    [null, 'Request ownership'],
    ['owner-1', 'Is this your business?'],
  ])('opens the request form of a store whose ownerId is %s', async (ownerId, label) => {
    const { onNavigate } = await renderCard({ ownerId, user: buildUser() });

    await pressControl(label);

    expect(onNavigate).toHaveBeenCalledWith('OwnershipRequest', { storeId: 'store-1' });
  });

  it('does not call a place of worship a business', async () => {
    await renderScreen(() => <OwnershipCard store={buildStore({ ownerId: null, category: 'community' })} />);

    expect(screen.getByText('Do you run this place?')).toBeOnTheScreen();
  });

  it('asks a visitor to sign in', async () => {
    await renderCard();

    await pressControl('Request ownership');

    expect(screen.getByText('Sign in to manage your store on Qareeb.')).toBeOnTheScreen();
  });

  it("shows the member's open request instead of the button", async () => {
    const request = { id: 'request-1', kind: 'ownership', storeId: 'store-1', storeName: 'Jasmine House' };
    mockApi.onGet('/me/store-requests').reply(200, { data: [request] });

    await renderCard({ user: buildUser() });

    expect(screen.getByText(/We are checking your request/)).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });
});

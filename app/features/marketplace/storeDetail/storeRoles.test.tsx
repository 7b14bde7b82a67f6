import { screen } from '@testing-library/react-native';

import { MANAGER_ACTIONS, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { mockStore, renderStore } from '../../../../test/storeDetailScreen';

const OWNER = buildUser({ id: 'owner-1' });

describe('StoreDetailScreen for the owner', () => {
  it('opens the store form from Edit', async () => {
    mockStore({ allowedActions: OWNER_ACTIONS });
    const { onNavigate } = await renderStore({ user: OWNER });

    await pressControl('Edit');

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('has no Rate button', async () => {
    mockStore({ allowedActions: OWNER_ACTIONS });

    await renderStore({ user: OWNER });

    expect(screen.queryByRole('button', { name: 'Rate' })).not.toBeOnTheScreen();
  });

  it('omits the actions that a draft without coordinates or phone cannot serve', async () => {
    mockStore({
      allowedActions: OWNER_ACTIONS,
      status: 'draft',
      photos: [],
      lat: null,
      lng: null,
      phone: null,
      formattedPhone: null,
    });

    await renderStore({ user: OWNER });

    expect(screen.getByText(/This is a draft/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Directions|Call|Share|favourites/ })).toEqual([]);
  });

  it('gives the reason for which the store is hidden', async () => {
    mockStore({ allowedActions: OWNER_ACTIONS, status: 'hidden', hiddenReason: 'Wrong address' });

    await renderStore({ user: OWNER });

    expect(screen.getByText(/Wrong address/)).toBeOnTheScreen();
  });
});

describe('StoreDetailScreen for staff', () => {
  it('opens Redeem for a cashier', async () => {
    mockStore({ allowedActions: ['redeem'] });
    const { onNavigate } = await renderStore({ user: buildUser() });

    await pressControl('Redeem a voucher');

    expect(onNavigate).toHaveBeenCalledWith('Redeem', { storeId: 'store-1' });
  });

  it('gives a manager the reason for hiding, and no appeal', async () => {
    mockStore({ allowedActions: MANAGER_ACTIONS, status: 'hidden', hiddenReason: 'Wrong address' });

    await renderStore({ user: buildUser() });

    expect(screen.getByText(/Wrong address/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Appeal/)).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { buildInvitation, buildMembership } from '../../../../test/fixtures/staff';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MyStoresScreen } from './MyStoresScreen';

function renderMyStores(memberships, invitations = []) {
  mockApi.onGet('/me/stores').reply(200, createPage([]));
  mockApi.onGet('/me/staff-memberships').reply(200, { data: memberships });
  mockApi.onGet('/me/staff-invitations').reply(200, { data: invitations });
  return renderScreen(MyStoresScreen, { user: buildUser() });
}

describe('My Stores for staff', () => {
  it('gives a cashier Redeem and no way to edit', async () => {
    const { onNavigate } = await renderMyStores([buildMembership('cashier')]);

    await pressControl('Redeem a voucher');

    expect(onNavigate).toHaveBeenCalledWith('Redeem', { storeId: 'store-1' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('lets a manager edit and not promote', async () => {
    await renderMyStores([buildMembership('manager')]);

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Promote' })).toBeNull();
  });

  it('says why a store offers no action', async () => {
    await renderMyStores([buildMembership('cashier', { status: 'draft', allowedActions: [] })]);

    expect(await screen.findByText(/not published right now/)).toBeOnTheScreen();
  });

  it('lets a member leave', async () => {
    mockApi.onDelete('/me/staff-memberships/invitation-1').reply(204);
    await renderMyStores([buildMembership('cashier')]);

    await pressControl('More actions');
    await pressControl('Leave the staff');
    await pressControl('Leave the staff');

    expect(await screen.findByText('You left the staff')).toBeOnTheScreen();
  });

  it('opens a pending invitation', async () => {
    const { onNavigate } = await renderMyStores([], [buildInvitation()]);

    await pressControl(/You are invited as a cashier/);

    expect(onNavigate).toHaveBeenCalledWith('StaffInvitation', { invitationId: 'invitation-1' });
  });
});

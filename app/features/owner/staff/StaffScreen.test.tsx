import { screen } from '@testing-library/react-native';

import { buildInvitation } from '../../../../test/fixtures/staff';
import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffScreen } from './StaffScreen';

const OPTIONS = { params: { storeId: 'store-1' }, user: buildUser() };
const CASHIER = { id: 'member-1', displayName: 'Karim', email: 'karim@example.com', role: 'cashier' };

function renderStaff({ members = [], invitations = [], status = 'published' } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ status }));
  mockApi.onGet('/stores/store-1/staff').reply(200, { members, invitations });
  return renderScreen(StaffScreen, OPTIONS);
}

describe('StaffScreen', () => {
  it('removes a member after a confirmation', async () => {
    mockApi.onDelete('/staff-members/member-1').reply(204);
    await renderStaff({ members: [CASHIER] });

    await pressControl(/Karim/);
    await pressControl('Remove from staff');
    expect(mockApi.history.delete).toHaveLength(0);
    await pressControl('Remove from staff');

    expect(mockApi.history.delete).toHaveLength(1);
  });

  it('makes a cashier a manager', async () => {
    mockApi.onPatch('/staff-members/member-1').reply(204);
    await renderStaff({ members: [CASHIER] });

    await pressControl(/Karim/);
    await pressControl('Make a manager');
    await pressControl('Make a manager');

    expect(listRequestBodies('patch', '/staff-members/member-1')).toEqual([{ role: 'manager' }]);
  });

  it('sends an expired invitation again', async () => {
    mockApi.onPost('/staff-invitations/invitation-1/resend').reply(200, buildInvitation());
    await renderStaff({ invitations: [buildInvitation({ status: 'expired' })] });

    await pressControl(/Expired/);
    await pressControl('Send again');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });

  it('says why a draft cannot invite', async () => {
    await renderStaff({ status: 'draft' });

    expect(await screen.findByText('You can invite staff once the store is published.')).toBeOnTheScreen();
  });
});

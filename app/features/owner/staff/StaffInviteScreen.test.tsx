import { screen } from '@testing-library/react-native';

import { buildInvitation } from '../../../../test/fixtures/staff';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffInviteScreen } from './StaffInviteScreen';

const OPTIONS = { params: { storeId: 'store-1' }, user: buildUser() };

describe('StaffInviteScreen', () => {
  it('invites a cashier by default', async () => {
    mockApi.onPost('/stores/store-1/staff-invitations').reply(201, buildInvitation());
    await renderScreen(StaffInviteScreen, OPTIONS);

    await fillFields({ 'E-mail': 'huda@example.com' });
    await pressControl('Send invitation');

    expect(listRequestBodies('post', '/stores/store-1/staff-invitations')).toEqual([
      { email: 'huda@example.com', role: 'cashier' },
    ]);
  });

  it('shows a refused address beside its field', async () => {
    const reply = createProblemReply(422, 'validation_failed', [{ path: 'email', code: 'already_staff' }]);
    mockApi.onPost('/stores/store-1/staff-invitations').reply(...reply);
    await renderScreen(StaffInviteScreen, OPTIONS);

    await fillFields({ 'E-mail': 'karim@example.com' });
    await pressControl('Send invitation');

    expect(await screen.findByText('This person already has access to the store.')).toBeOnTheScreen();
  });
});

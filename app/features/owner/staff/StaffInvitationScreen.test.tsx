import { screen } from '@testing-library/react-native';

import { buildInvitation, buildMembership } from '../../../../test/fixtures/staff';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffInvitationScreen } from './StaffInvitationScreen';

const INVITATION_PATH = '/staff-invitations/invitation-1';

function mockInvitation(invitation, memberships = []) {
  mockApi.onGet(INVITATION_PATH).reply(...(invitation ? [200, invitation] : createProblemReply(404, 'not_found')));
  mockApi.onGet('/me/staff-memberships').reply(200, { data: memberships });
}

function renderInvitation(user) {
  return renderScreen(StaffInvitationScreen, { params: { invitationId: 'invitation-1' }, user });
}

describe('StaffInvitationScreen', () => {
  it.each([
    ['a visitor', undefined, 'Create an account', 'SignUp'],
    ['an unverified member', buildUser({ emailVerified: false }), /^Verify/, 'VerifyEmail'],
  ])('leads %s to the next step', async (_description, user, label, routeName) => {
    const { onNavigate } = await renderInvitation(user);

    await pressControl(label);

    expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
  });

  it.each([204, 503])(
    'shows the membership after an acceptance that the server applied and answered with %i',
    async status => {
      mockInvitation(buildInvitation());
      mockApi.onPost(`${INVITATION_PATH}/accept`).reply(() => {
        mockInvitation(null, [buildMembership('cashier')]);
        return [status];
      });
      await renderInvitation(buildUser());

      await pressControl('Accept');

      expect(await screen.findByText('You are on the staff')).toBeOnTheScreen();
    },
  );

  it('accepts only after the member confirms that their ratings will be deleted', async () => {
    mockInvitation(buildInvitation({ hasRatings: true }));
    mockApi.onPost(`${INVITATION_PATH}/accept`).reply(() => {
      mockInvitation(null, [buildMembership('cashier')]);
      return [204];
    });
    await renderInvitation(buildUser());
    await pressControl('Accept');
    expect(mockApi.history.post).toEqual([]);

    await pressControl('Delete them and join');

    expect(await screen.findByText('You are on the staff')).toBeOnTheScreen();
  });

  it('closes after the member declines', async () => {
    mockInvitation(buildInvitation());
    mockApi.onPost(`${INVITATION_PATH}/decline`).reply(204);
    const { onNavigate } = await renderInvitation(buildUser());

    await pressControl('Decline');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('says that an invitation has expired', async () => {
    mockInvitation(buildInvitation({ status: 'expired' }));

    await renderInvitation(buildUser());

    expect(await screen.findByText('This invitation has expired')).toBeOnTheScreen();
  });

  it('lets a member with another address switch accounts', async () => {
    mockInvitation(null);
    await renderInvitation(buildUser());

    await pressControl('Sign out and switch account');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

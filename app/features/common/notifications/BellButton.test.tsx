import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { BellButton } from './BellButton';

function renderMemberBell(unreadCount) {
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount });
  return renderScreen(BellButton, { user: buildUser() });
}

describe('BellButton', () => {
  it('includes the unread count in its label', async () => {
    await renderMemberBell(3);

    expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
  });

  it('caps the badge at 99', async () => {
    await renderMemberBell(100);

    expect(screen.getByText(/99\+/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens the inbox for a member', async () => {
    const { onNavigate } = await renderMemberBell(0);

    await pressControl('Notifications');

    expect(onNavigate).toHaveBeenCalledWith('Inbox', undefined);
  });

  it('shows the sign-in sheet to a visitor', async () => {
    await renderScreen(BellButton);

    await pressControl('Notifications');

    expect(screen.getByText(/Hear first about offers/)).toBeOnTheScreen();
  });
});

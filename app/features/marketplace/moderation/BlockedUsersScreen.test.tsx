import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

const BLOCK = { id: 'block-1', displayName: 'Layla', createdAt: '2027-02-10T12:00:00.000Z' };

function mockBlocks(blocks) {
  mockApi.onGet('/me/blocks').reply(200, createPage(blocks));
}

function renderBlocks() {
  return renderScreen(BlockedUsersScreen, { user: buildUser() });
}

describe('BlockedUsersScreen', () => {
  it('shows a skeleton while loading', async () => {
    mockApi.onGet('/me/blocks').reply(createPendingReply);

    await renderBlocks();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('lists the blocked users after a retry', async () => {
    mockApi.onGet('/me/blocks').networkError();
    await renderBlocks();
    mockBlocks([BLOCK]);

    await pressControl('Try again');

    expect(screen.getByText('Layla')).toBeOnTheScreen();
  });

  it('shows the empty state after the last user is unblocked', async () => {
    mockBlocks([BLOCK]);
    await renderBlocks();
    mockApi.onDelete('/me/blocks/block-1').reply(204);
    mockBlocks([]);

    await pressControl('Unblock');

    expect(screen.getByText('You have not blocked anyone')).toBeOnTheScreen();
  });

  it('shows why an unblock failed', async () => {
    mockBlocks([BLOCK]);
    mockApi.onDelete('/me/blocks/block-1').networkError();
    await renderBlocks();

    await pressControl('Unblock');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

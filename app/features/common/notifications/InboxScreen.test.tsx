import { screen } from '@testing-library/react-native';

import { buildNotification } from '../../../../test/fixtures/notifications';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

function mockInbox(notifications) {
  const unreadCount = notifications.filter(notification => !notification.isRead).length;
  mockApi.onGet('/me/notifications').reply(200, createPage(notifications));
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount });
  mockApi.onPost(/\/read$/).reply(204);
}

async function renderInbox() {
  const result = await renderScreen(InboxScreen, { user: buildUser() });
  await advanceTime();
  return result;
}

describe('InboxScreen', () => {
  it('groups the rows by period', async () => {
    const timestamps = ['2027-02-12T11:59:00Z', '2027-02-10T12:00:00Z', '2027-02-09T12:00:00Z', '2027-01-01T12:00:00Z'];
    mockInbox(timestamps.map(createdAt => buildNotification({ id: createdAt, createdAt })));

    await renderInbox();

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Notifications', 'Today', 'Last 7 days', 'Earlier']);
  });

  it("requests the device's language and not the profile's", async () => {
    mockInbox([]);

    await renderScreen(InboxScreen, { user: buildUser({ language: 'ar' }) });

    expect(mockApi.history.get.find(({ url }) => url === '/me/notifications').params.language).toBe('en');
  });

  it('marks only the unread rows', async () => {
    mockInbox([buildNotification(), buildNotification({ id: 'notification-2', isRead: true })]);

    await renderInbox();

    expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  });

  it.each([
    [{ kind: 'review' }, 'StoreDetail', { storeId: 'store-1', tab: 'reviews' }],
    [{ kind: 'reply', itemId: 'item-1' }, 'ItemDetail', { itemId: 'item-1' }],
    [{ kind: 'offer', offerId: 'offer-1' }, 'OfferDetail', { offerId: 'offer-1' }],
    [{ kind: 'article', postId: 'post-1', storeId: null }, 'NewsPost', { postId: 'post-1' }],
    [{ kind: 'promotion_ending', itemId: 'item-1' }, 'Promote', { storeId: 'store-1', itemId: 'item-1' }],
    [{ kind: 'store_hidden' }, 'StoreForm', { storeId: 'store-1' }],
    [{ kind: 'store_restored' }, 'StoreDetail', { storeId: 'store-1' }],
    [{ kind: 'rating_hidden' }, 'StoreDetail', { storeId: 'store-1', tab: 'reviews' }],
  ])('opens the subject of %j', async (fields, routeName, params) => {
    mockInbox([buildNotification(fields)]);
    const { onNavigate } = await renderInbox();

    await pressControl(/Jasmine House/);

    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  });

  it.each([
    ['review', 2],
    ['review_changed', 2],
    ['store_hidden', undefined],
  ])('gives the body of %s numberOfLines %s', async (kind, expectedLineCount) => {
    const notification = buildNotification({ kind });
    mockInbox([notification]);

    await renderInbox();

    expect(screen.getByText(notification.body).props.numberOfLines).toBe(expectedLineCount);
  });

  it('marks an opened row as read', async () => {
    mockInbox([buildNotification()]);
    await renderInbox();

    await pressControl(/Jasmine House/);

    expect(listRequestBodies('post', '/me/notifications/notification-1/read')).toHaveLength(1);
  });

  it('marks everything up to the newest row as read', async () => {
    const notification = buildNotification();
    mockInbox([notification]);
    await renderInbox();

    await pressControl('Mark all as read');

    expect(listRequestBodies('post', '/me/notifications/read')).toEqual([{ until: notification.createdAt }]);
  });

  it('leads from the empty state to the toggles', async () => {
    mockInbox([]);
    mockApi.onGet('/me/notification-settings').reply(200, { offers: false, news: false, activity: true });
    await renderInbox();

    await pressControl('Choose what you get');

    expect(screen.getAllByRole('switch')).toHaveLength(3);
  });

  it('shows a skeleton while loading', async () => {
    mockApi.onGet('/me/notifications').reply(createPendingReply);

    await renderInbox();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    mockApi.onGet('/me/notifications').networkError();

    await renderInbox();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

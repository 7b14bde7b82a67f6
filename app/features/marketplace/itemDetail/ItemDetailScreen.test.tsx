import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildRating, mockRatings } from '../../../../test/fixtures/ratings';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { navigationRef } from '../../../navigation/navigationRef';
import { ItemDetailScreen } from './ItemDetailScreen';

function renderItem(itemFields, user) {
  mockApi.onGet('/items/item-1').reply(200, buildItem(itemFields));
  return renderScreen(ItemDetailScreen, { params: { itemId: 'item-1' }, user });
}

describe('ItemDetailScreen', () => {
  it.each([
    [7.5, '€7.50'],
    [0, 'Free'],
  ])('shows the price %d as %s', async (price, expectedText) => {
    await renderItem({ price });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [{ priceKind: 'on_request', price: 0 }, 'Price on request'],
    [{ priceKind: 'from', priceUnit: 'person', price: 18 }, 'From €18.00 / person'],
    [{ unitPrice: { amount: 2.5, unit: 'l' } }, '€2.50 / litre'],
    [{ priceChangedAt: '2027-01-01T00:00:00.000Z' }, /^Price updated .*month ago/],
    [{ isAvailable: false }, 'Unavailable'],
  ])('shows %j as %s', async (fields, expectedText) => {
    await renderItem(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a pattern in place of missing photos', async () => {
    await renderItem({ photos: [] });

    expect(screen.getByTestId('pattern-header')).toBeOnTheScreen();
  });

  it("shows the store's open status", async () => {
    await renderItem();

    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  it('names the item in a WhatsApp message', async () => {
    Linking.openURL.mockResolvedValue();
    await renderItem({ store: buildStore({ whatsapp: '+491713920084' }) });

    await pressControl(/WhatsApp/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/wa\.me\/491713920084.*Falafel%20plate/));
  });

  it('passes a pressed star to the rating form', async () => {
    const { onNavigate } = await renderItem({}, buildUser());

    await pressControl('4 stars');

    expect(onNavigate).toHaveBeenCalledWith('RatingForm', expect.objectContaining({ initialStars: 4 }));
  });

  it('labels a promoted item', async () => {
    await renderItem({ isPromoted: true });

    expect(screen.getByText('Promoted')).toBeOnTheScreen();
  });

  it("shows the item's offer among those of its store", async () => {
    const itemOffer = buildOffer({ id: 'offer-2', itemId: 'item-1', title: 'Falafel Friday' });
    mockApi.onGet('/stores/store-1/offers').reply(200, createPage([buildOffer(), itemOffer]));

    await renderItem();

    expect(await screen.findByText('Falafel Friday')).toBeOnTheScreen();
  });

  it("restores the theme's status bar when a reload finds the item deleted", async () => {
    await renderItem();
    mockApi.onGet('/items/item-1').reply(...createProblemReply(404, 'not_found'));

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');
    await screen.findByText('No longer available');

    expect(navigationRef.getCurrentOptions().statusBarStyle).toBe('dark');
  });

  it("lists the item's reviews", async () => {
    mockRatings([buildRating({ text: 'Crisp and fresh' })]);

    await renderItem();

    expect(await screen.findByText('Crisp and fresh')).toBeOnTheScreen();
  });

  it("links to the item's store", async () => {
    const { onNavigate } = await renderItem();

    await pressControl(/Jasmine House/);

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });

  it('opens the rating form for the item', async () => {
    const { onNavigate } = await renderItem({}, buildUser());

    await pressControl('Add your rating');

    expect(onNavigate).toHaveBeenCalledWith('RatingForm', {
      targetType: 'item',
      targetId: 'item-1',
      targetName: 'Falafel plate',
    });
  });

  it('gives the owner Edit instead of Rate', async () => {
    await renderItem({ allowedActions: OWNER_ACTIONS }, buildUser({ id: 'owner-1' }));

    expect(screen.getByRole('button', { name: 'Edit item' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add your rating' })).not.toBeOnTheScreen();
  });

  it("shares the link to the item's public page", async () => {
    const { services } = await renderItem({ title: 'Fattoush' });

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Fattoush',
      url: `${services.apiUrl}/share/items/item-1`,
    });
  });

  it('opens the report form for the item', async () => {
    const { onNavigate } = await renderItem();

    await pressControl('Report this item');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'item', targetId: 'item-1' });
  });

  it('offers no Share while the store is not published', async () => {
    await renderItem({ store: { ...buildItem().store, status: 'draft' } });

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

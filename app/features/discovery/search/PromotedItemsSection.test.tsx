import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { pressControl } from '../../../../test/interactions';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { PromotedItemsSection } from './PromotedItemsSection';

const SEARCH_QUERY = { lat: 52.52, lng: 13.405, radius: 5, q: 'falafel' };
const PROMOTED_ITEM = buildItem({ storeName: 'Jasmine House', distanceKm: 0.4 });

function renderSection(items, searchQuery = SEARCH_QUERY) {
  mockApi.onGet('/promotions/items').reply(200, createPage(items));
  return renderScreen(() => <PromotedItemsSection searchQuery={searchQuery} />);
}

describe('PromotedItemsSection', () => {
  it('labels each item as promoted', async () => {
    await renderSection([PROMOTED_ITEM]);

    expect(screen.getByText('Promoted')).toBeOnTheScreen();
  });

  it('opens an item', async () => {
    const { onNavigate } = await renderSection([PROMOTED_ITEM]);

    await pressControl(/Falafel plate/);

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId: 'item-1' });
  });

  it('sends the search text and area', async () => {
    await renderSection([]);

    expect(mockApi.history.get[0].params).toMatchObject(SEARCH_QUERY);
  });

  it('asks for at most two items of a store', async () => {
    await renderSection([]);

    expect(mockApi.history.get[0].params.perStoreLimit).toBe(2);
  });

  it('opens all promoted items of the same search', async () => {
    const { onNavigate } = await renderSection([PROMOTED_ITEM]);

    await pressControl('See all');

    expect(onNavigate).toHaveBeenCalledWith('PromotedItems', { searchQuery: SEARCH_QUERY });
  });

  it('has no heading without items', async () => {
    await renderSection([]);

    expect(screen.queryByText('Promoted items')).not.toBeOnTheScreen();
  });

  it('sends no request without a search query', async () => {
    await renderSection([PROMOTED_ITEM], null);

    expect(mockApi.history.get).toHaveLength(0);
  });
});

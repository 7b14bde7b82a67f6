import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderMyStores } from '../../../../test/myStoresScreen';

describe('a draft', () => {
  it.each([
    [['photos'], '3 of 4 steps done', 'Add at least one photo to publish'],
    [['lat', 'lng'], '3 of 4 steps done', 'Set the location on the map to publish'],
    [['category', 'lat', 'lng'], '2 of 4 steps done', 'Choose a category to publish'],
  ])('shows its progress and next step when it lacks %j', async (missingFields, expectedProgress, expectedStep) => {
    await renderMyStores([buildStore({ status: 'draft', missingFields })]);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('opens its form while it is incomplete', async () => {
    const { onNavigate } = await renderMyStores([buildStore({ status: 'draft', missingFields: ['photos'] })]);

    await pressControl('Continue');

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('opens its form when its summary is pressed', async () => {
    const { onNavigate } = await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl(/Jasmine House/);

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('is published from its card once it is complete', async () => {
    mockApi.onPost('/stores/store-1/publish').reply(200, buildStore());
    await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl('Publish');

    expect(listRequestBodies('post', '/stores/store-1/publish')).toHaveLength(1);
  });

  it('requests a review of a draft that is refused as a duplicate', async () => {
    mockApi.onPost('/stores/store-1/publish').reply(409, { code: 'store_duplicate', duplicateStoreId: 'store-2' });
    mockApi.onPost('/stores/store-1/duplicate-reviews').reply(201, {});
    await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl('Publish');
    await pressControl('It is a different one');

    expect(listRequestBodies('post', '/stores/store-1/duplicate-reviews')).toEqual([{}]);
  });

  it('does not offer to publish a draft that is in review', async () => {
    const request = { id: 'request-1', kind: 'duplicate_review', storeId: 'store-1', storeName: 'Jasmine House' };
    mockApi.onGet('/me/store-requests').reply(200, { data: [request] });

    await renderMyStores([buildStore({ status: 'draft' })]);

    expect(screen.getByText(/differs from the store beside it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { createPage, mockApi } from '../../../../test/mockApi';
import { mockOwnStores, renderMyStores } from '../../../../test/myStoresScreen';

const PROMOTION = { isPromoted: true, promotedUntil: '2027-02-15T12:00:00.000Z' };

describe('a store that is unpublished', () => {
  it('becomes a draft after a confirmation', async () => {
    mockApi.onPost('/stores/store-1/unpublish').reply(200);
    await renderMyStores([buildStore()]);
    await pressControl('More actions');
    await pressControl('Unpublish');
    mockOwnStores([buildStore({ status: 'draft' })]);

    await pressControl('Unpublish');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('warns about open claims before unpublishing', async () => {
    mockApi.onGet('/stores/store-1/claims/open-count').reply(200, { openClaimCount: 3 });
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl('Unpublish');

    expect(screen.getByText(/3 vouchers, which will show the store as unavailable/)).toBeOnTheScreen();
  });

  it.each(['Unpublish', 'Delete store'])('warns on %s when the open claims cannot be counted', async actionLabel => {
    mockApi.onGet('/stores/store-1/claims/open-count').reply(500);
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl(actionLabel);

    expect(screen.getByText(/Any vouchers that customers still hold/)).toBeOnTheScreen();
  });
});

describe('a store that is deleted', () => {
  it('leaves the list after a confirmation', async () => {
    mockApi.onDelete('/stores/store-1').reply(204);
    await renderMyStores([buildStore()]);
    await pressControl('More actions');
    await pressControl('Delete store');
    mockOwnStores([]);

    await pressControl('Delete store');

    expect(screen.getByText('Create your first store')).toBeOnTheScreen();
  });

  it('warns about its remaining promotion before a deletion', async () => {
    await renderMyStores([buildStore(PROMOTION)]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/cannot be undone.*3 days/)).toBeOnTheScreen();
  });

  it("warns about an item's remaining promotion before a deletion", async () => {
    mockApi.onGet('/stores/store-1/items').reply(200, createPage([buildItem(PROMOTION)]));
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/cannot be undone.*3 days/)).toBeOnTheScreen();
  });

  it('says that a once-unclaimed store stays listed when it is deleted', async () => {
    await renderMyStores([buildStore({ wasUnclaimed: true })]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/Its earlier listing returns without an owner/)).toBeOnTheScreen();
  });

  it('counts a once-unclaimed store that has already lost its owner as deleted', async () => {
    mockApi.onDelete('/stores/store-1').reply(403, { code: 'forbidden' });
    await renderMyStores([buildStore({ wasUnclaimed: true })]);

    await pressControl('More actions');
    await pressControl('Delete store');
    await pressControl('Delete store');

    expect(screen.getByText('The store is listed without an owner again')).toBeOnTheScreen();
  });
});

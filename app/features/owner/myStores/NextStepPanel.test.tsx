import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NextStepPanel } from './NextStepPanel';

function mockListings({ items = [], offers = [] } = {}) {
  mockApi.onGet('/stores/store-1/items').reply(200, createPage(items));
  mockApi
    .onGet('/stores/store-1/offers')
    .reply(({ params }) => [200, createPage(offers.filter(offer => offer.state === params.state))]);
}

async function renderPanel(storeFields = {}) {
  const store = buildStore({ allowedActions: OWNER_ACTIONS, ...storeFields });
  const result = await renderScreen(() => <NextStepPanel store={store} />, { user: buildUser() });
  await advanceTime();
  return result;
}

describe('NextStepPanel', () => {
  it.each([
    ['Add hours', { hours: {} }, [], ['StoreForm', { storeId: 'store-1', startsAtHours: true }]],
    ['Add items', {}, [], ['ManageItems', { storeId: 'store-1' }]],
    ['Create an offer', {}, [buildItem()], ['OfferForm', { storeId: 'store-1' }]],
  ])('leads to the first missing step with "%s"', async (label, storeFields, items, expectedRoute) => {
    mockListings({ items });
    const { onNavigate } = await renderPanel(storeFields);

    await pressControl(label);

    expect(onNavigate).toHaveBeenCalledWith(...expectedRoute);
  });

  it.each(['active', 'scheduled'])('suggests sharing once an offer is %s', async state => {
    mockListings({ items: [buildItem()], offers: [buildOffer({ state })] });

    await renderPanel();

    expect(screen.getByText('Tell your customers')).toBeOnTheScreen();
  });

  it('ends after the page is shared', async () => {
    mockListings({ items: [buildItem()], offers: [buildOffer()] });
    await renderPanel();

    await pressControl('Share your page');

    expect(screen.queryByText('Next step')).toBeNull();
  });

  it('remembers a skipped step after a restart', async () => {
    mockListings();
    await renderPanel({ hours: {} });
    await pressControl('Skip');
    screen.unmount();

    await renderPanel({ hours: {} });

    expect(screen.getByText('List what you sell')).toBeOnTheScreen();
  });

  it('suggests nothing while the items load', async () => {
    mockListings();
    mockApi.onGet('/stores/store-1/items').reply(createPendingReply);

    await renderPanel();

    expect(screen.queryByText('Next step')).toBeNull();
  });

  it('suggests nothing to a member who can only redeem', async () => {
    await renderPanel({ hours: {}, allowedActions: ['redeem'] });

    expect(screen.queryByText('Next step')).toBeNull();
  });
});

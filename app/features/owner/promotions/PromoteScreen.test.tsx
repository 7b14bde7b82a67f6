import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildPromotion, buildQuote } from '../../../../test/fixtures/promotions';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import {
  createPage,
  createPendingReply,
  createProblemReply,
  listIdempotencyKeys,
  listRequestBodies,
  mockApi,
} from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { PromoteScreen } from './PromoteScreen';

const QUOTE_URL = '/promotions/quote';
const CONFIRM_LABEL = 'Promote now for 50 coins';

function mockQuote(overrides) {
  mockApi.onGet(QUOTE_URL).reply(200, buildQuote(overrides));
}

function mockItems(items) {
  mockApi.onGet('/stores/store-1/items').reply(200, createPage(items));
}

function renderPromote(params, user = buildUser()) {
  return renderScreen(PromoteScreen, { params: { storeId: 'store-1', ...params }, user });
}

describe('PromoteScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(QUOTE_URL).reply(createPendingReply);

    await renderPromote();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet(QUOTE_URL).networkErrorOnce();
    mockQuote();
    await renderPromote();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });

  it('shows the cost, the remaining balance and the end of the selected plan', async () => {
    mockQuote({ coinBalance: 175 });
    await renderPromote();

    await pressControl(/^30 days/, 'radio');

    expect(screen.getByRole('button', { name: 'Promote now for 150 coins' })).toBeOnTheScreen();
    expect(screen.getByText('25 coins')).toBeOnTheScreen();
    expect(screen.getByText(/March 2027/)).toBeOnTheScreen();
  });

  it('says that a running promotion is extended', async () => {
    mockQuote({ isPromoted: true });

    await renderPromote();

    expect(screen.getByText('Extends your promotion to')).toBeOnTheScreen();
  });

  it('links to the Wallet when the coins are insufficient', async () => {
    mockQuote({ coinBalance: 40 });
    const { onNavigate } = await renderPromote();

    await pressControl('Get coins in the Wallet');

    expect(screen.getByRole('alert')).toHaveTextContent('Insufficient coins for this promotion.');
    expect(onNavigate).toHaveBeenCalledWith('Wallet', { requiredBalance: 50 });
  });

  it('links to the Wallet without offering coins on a phone that sells none', async () => {
    mockQuote({ coinBalance: 40 });
    const options = { params: { storeId: 'store-1' }, user: buildUser(), services: { billing: null } };
    const { onNavigate } = await renderScreen(PromoteScreen, options);

    await pressControl('Open the Wallet');

    expect(onNavigate).toHaveBeenCalledWith('Wallet', { requiredBalance: 50 });
  });

  it('leads to the form of an unpublished store', async () => {
    mockApi.onGet(QUOTE_URL).reply(...createProblemReply(409, 'listing_not_published'));
    const { onNavigate } = await renderPromote();

    await pressControl('Open the store’s details');

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('offers no purchase for an unavailable item', async () => {
    mockQuote({ item: buildItem({ isAvailable: false }) });

    await renderPromote({ itemId: 'item-1' });

    expect(screen.getByText(/Make it available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });

  it('offers no purchase for an item when the store has none', async () => {
    mockQuote();
    mockItems([]);
    await renderPromote();

    await pressControl('One item', 'radio');

    expect(screen.getByText('No items to promote yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });
});

describe('buying a promotion', () => {
  it('confirms the purchase', async () => {
    mockQuote();
    mockApi.onPost('/promotions').reply(201, buildPromotion());
    await renderPromote();

    await pressControl(CONFIRM_LABEL);

    expect(screen.getByText('Your promotion is live')).toBeOnTheScreen();
  });

  it('promotes the store selected in the picker', async () => {
    mockQuote();
    const store = buildStore({ allowedActions: OWNER_ACTIONS });
    mockApi.onGet('/me/stores').reply(200, createPage([store, { ...store, id: 'store-2', name: 'Bakery' }]));
    await renderPromote();

    await pressControl(/Jasmine House/);
    await pressControl('Bakery', 'radio');
    await pressControl(CONFIRM_LABEL);

    expect(listRequestBodies('post', '/promotions')).toEqual([
      { targetType: 'store', targetId: 'store-2', plan: 'day7' },
    ]);
  });

  it('promotes the item that the route names', async () => {
    const item = buildItem({ id: 'item-2' });
    mockQuote({ item });
    mockItems([buildItem(), item]);
    await renderPromote({ itemId: 'item-2' });

    await pressControl(CONFIRM_LABEL);

    expect(listRequestBodies('post', '/promotions')).toEqual([
      { targetType: 'item', targetId: 'item-2', plan: 'day7' },
    ]);
  });

  it('promotes an item that a search in the picker finds', async () => {
    const foundPage = createPage([buildItem({ id: 'item-2', title: 'Freekeh' })]);
    mockQuote({ item: buildItem() });
    mockApi
      .onGet('/stores/store-1/items')
      .reply(({ params }) => [200, params.q ? foundPage : createPage([buildItem()], 'cursor-1')]);
    await renderPromote({ itemId: 'item-1' });

    await pressControl(/Jasmine House/);
    fireEvent.changeText(screen.getByPlaceholderText('Search items'), 'freekeh');
    await advanceTime(300);
    await advanceTime();
    await pressControl('Freekeh', 'radio');
    await pressControl(CONFIRM_LABEL);

    expect(listRequestBodies('post', '/promotions')).toMatchObject([{ targetId: 'item-2' }]);
  });

  it('ignores a second press while the request is pending', async () => {
    mockQuote();
    mockApi.onPost('/promotions').reply(createPendingReply);
    await renderPromote();

    await pressControl(CONFIRM_LABEL);
    await pressControl(CONFIRM_LABEL);

    expect(mockApi.history.post).toHaveLength(1);
  });

  it('retries with the same key after a lost response has lowered the balance', async () => {
    mockQuote({ coinBalance: 60 });
    mockApi.onPost('/promotions').networkError();
    await renderPromote();
    mockQuote({ coinBalance: 10 });

    await pressControl(CONFIRM_LABEL);
    await pressControl('Try again');

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('reloads the quote when the server finds the coins insufficient', async () => {
    mockQuote({ coinBalance: 60 });
    mockApi.onPost('/promotions').reply(...createProblemReply(409, 'insufficient_coins'));
    await renderPromote();
    mockQuote({ coinBalance: 10 });

    await pressControl(CONFIRM_LABEL);

    expect(screen.getByRole('button', { name: 'Get coins in the Wallet' })).toBeOnTheScreen();
  });
});

describe('an attempt that a gateway answers with 504', () => {
  const OUTCOME_URL = '/promotions/outcome';
  const EARLIER_TITLE = 'Your last promotion went through';

  function restartApp(user) {
    screen.unmount();
    return renderPromote({}, user);
  }

  beforeEach(async () => {
    mockQuote({ coinBalance: 60 });
    mockApi.onPost('/promotions').reply(504, '<h1>Gateway Timeout</h1>');
    mockApi.onGet(OUTCOME_URL).reply(200, { promotion: buildPromotion() });
    await renderPromote();
    mockQuote({ coinBalance: 10 });
    await pressControl(CONFIRM_LABEL);
    mockQuote();
  });

  it('is shown as unconfirmed, although the balance is now insufficient', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm the promotion/);
  });

  it('is not followed by a count of missing coins', () => {
    expect(screen.queryByText('Still needed')).not.toBeOnTheScreen();
  });

  it('is resolved after a restart, before another purchase is offered', async () => {
    await restartApp();

    expect(screen.getByText(EARLIER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });

  it('blocks another purchase while its outcome cannot be loaded', async () => {
    mockApi.onGet(OUTCOME_URL).networkError();

    await restartApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm the promotion/);
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });

  it('shares its key with the next purchase if it has bought nothing yet', async () => {
    mockApi.onGet(OUTCOME_URL).reply(200, { promotion: null });
    await restartApp();

    await pressControl(CONFIRM_LABEL);

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('is shown as bought instead of a purchase of another plan', async () => {
    mockApi.onPost('/promotions').reply(...createProblemReply(409, 'idempotency_key_reused'));

    await pressControl(/^1 day/, 'radio');
    await pressControl('Promote now for 10 coins');

    expect(screen.getByText(EARLIER_TITLE)).toBeOnTheScreen();
  });

  it('is followed by a new key once its promotion has been shown', async () => {
    await restartApp();

    await pressControl('Buy another promotion');
    await pressControl(CONFIRM_LABEL);

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  it('is not shown to another account', async () => {
    await restartApp(buildUser({ id: 'user-2' }));

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildPromotion } from '../../../../test/fixtures/promotions';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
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
import { CONFIRM_LABEL, mockItems, mockQuote, renderPromote } from '../../../../test/promoteScreen';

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

import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPendingReply, createProblemReply, mockApi } from '../../../../test/mockApi';
import { CONFIRM_LABEL, mockItems, mockQuote, QUOTE_URL, renderPromote } from '../../../../test/promoteScreen';
import { renderScreen } from '../../../../test/renderScreen';
import { PromoteScreen } from './PromoteScreen';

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

import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildNearbyItems } from '../../../../test/fixtures/nearbyItems';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SameProductSection } from './SameProductSection';

function renderSection(...otherItems) {
  mockApi.onGet('/items/item-0/same-product').reply(200, createPage(buildNearbyItems(...otherItems)));
  return renderScreen(() => <SameProductSection item={buildItem({ id: 'item-0', price: 4.49 })} />);
}

describe('SameProductSection', () => {
  it('shows the saving at a cheaper store', async () => {
    await renderSection({ price: 4.19 });

    expect(screen.getByText(/Save.*0\.30/)).toBeOnTheScreen();
  });

  it.each([
    { price: 5 },
    { price: 1, currency: 'GBP' },
    { price: 0, priceKind: 'on_request' },
    { price: 1, priceUnit: 'kg' },
  ])('shows no saving for %o', async otherItem => {
    await renderSection(otherItem);

    expect(screen.getByRole('button')).not.toHaveTextContent(/Save/);
  });

  it('has no heading when no other store has the product', async () => {
    await renderSection();

    expect(screen.queryByText('The same product nearby')).toBeNull();
  });
});

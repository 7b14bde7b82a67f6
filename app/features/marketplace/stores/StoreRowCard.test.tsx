import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { listRequestBodies } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StoreCard } from './StoreCard';
import { StoreRowCard } from './StoreRowCard';

describe.each([
  ['StoreRowCard', StoreRowCard],
  ['StoreCard', StoreCard],
])('%s', (_name, Component) => {
  it.each([
    ['the specialty', { category: 'health', specialty: 'Paediatrician' }, 'Paediatrician'],
    ['the category when there is no specialty', { category: 'health', specialty: '' }, 'Health'],
    ['a partial halal status', { halal: 'partial' }, 'Partly halal'],
    ['an attribute', { attributes: ['delivery'] }, 'Delivery'],
    ['an approximate distance for a service-area store', { serviceRadiusKm: 15, distanceKm: 2.4 }, '~2 km'],
  ])('shows %s', async (_description, fields, expectedText) => {
    await renderScreen(() => <Component store={buildNearbyStore(fields)} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the directions button of a row', () => {
  it('is counted in the analytics', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderScreen(() => <StoreRowCard store={buildNearbyStore()} />);

    await pressControl('Directions');

    expect(listRequestBodies('post', '/stores/store-1/visit')).toMatchObject([{ kind: 'directions' }]);
  });

  it('is absent for a service-area store', async () => {
    await renderScreen(() => <StoreRowCard store={buildNearbyStore({ serviceRadiusKm: 15 })} />);

    expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
  });
});

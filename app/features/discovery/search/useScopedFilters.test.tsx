import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { mockApi } from '../../../../test/mockApi';
import { navigateTo, renderApp } from '../../../../test/renderApp';

describe('a category chosen on Home', () => {
  it('is in the first request of Search', async () => {
    await renderApp();
    mockApi.resetHistory();

    await pressControl('Groceries');

    expect(mockApi.history.get.find(({ url }) => url === '/stores').params.category).toBe('grocery');
  });

  it('does not filter the Map after Search closes', async () => {
    await renderApp();
    await pressControl('Groceries');

    await pressControl('Back');
    await navigateTo('Tabs', { screen: 'Map' });

    expect(mockApi.history.get.find(({ url }) => url === '/map/markers').params.category).toBeUndefined();
  });
});

describe('"Open now" set on the Map', () => {
  async function setOpenNowOnMap() {
    await renderApp();
    await navigateTo('Tabs', { screen: 'Map' });
    await pressControl('Filters');
    await pressControl('Open now');
    await pressControl('Show results');
  }

  it('stays in view on the Map', async () => {
    await setOpenNowOnMap();

    expect(screen.getByRole('button', { name: 'Open now' })).toBeSelected();
  });

  it('does not filter a search from Home', async () => {
    await setOpenNowOnMap();

    await navigateTo('Tabs', { screen: 'Home' });
    await pressControl('Search stores, products, services');

    expect(screen.getByRole('button', { name: 'Open now' })).not.toBeSelected();
  });

  it('filters a search from the Map', async () => {
    await setOpenNowOnMap();

    await pressControl('Search nearby');

    expect(screen.getByRole('button', { name: 'Open now' })).toBeSelected();
  });

  it('does not return after it is cleared in a search from the Map', async () => {
    await setOpenNowOnMap();
    await pressControl('Search nearby');

    await pressControl('Open now');
    await pressControl('Back');

    expect(screen.queryByRole('button', { name: 'Open now' })).not.toBeOnTheScreen();
  });
});

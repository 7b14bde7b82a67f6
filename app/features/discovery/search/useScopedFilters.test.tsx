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

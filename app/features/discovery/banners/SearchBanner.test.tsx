import { screen } from '@testing-library/react-native';

import { buildBanner } from '../../../../test/fixtures/content';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchBanner } from './SearchBanner';

describe('SearchBanner', () => {
  it('shows one banner of the search placement', async () => {
    const banners = [buildBanner(), buildBanner({ id: 'banner-2' })];
    mockApi.onGet('/banners').reply(({ params }) => [200, createPage(params.placement === 'search' ? banners : [])]);

    await renderScreen(SearchBanner);

    expect(screen.getAllByRole('link')).toHaveLength(1);
  });

  it('shows nothing when the request fails', async () => {
    mockApi.onGet('/banners').reply(500);

    await renderScreen(SearchBanner);

    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });
});

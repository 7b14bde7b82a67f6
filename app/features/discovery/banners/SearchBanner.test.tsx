import { screen } from '@testing-library/react-native';

import { buildBanner } from '../../../../test/fixtures/content';
import { advanceTime } from '../../../../test/launch';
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

  it('selects among the banners past the first page', async () => {
    mockApi.onGet('/banners').replyOnce(200, createPage([], 'cursor-2'));
    mockApi.onGet('/banners').replyOnce(200, createPage([buildBanner()]));

    await renderScreen(SearchBanner);
    await advanceTime();

    expect(screen.getByText('Send parcels')).toBeOnTheScreen();
  });

  it('shows nothing when the request fails', async () => {
    mockApi.onGet('/banners').reply(500);

    await renderScreen(SearchBanner);

    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });
});

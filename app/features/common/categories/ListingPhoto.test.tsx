import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { ListingPhoto } from './ListingPhoto';

function queryTile() {
  return screen.queryByTestId('pattern-tile', { includeHiddenElements: true });
}

describe('ListingPhoto', () => {
  it('draws a pattern tile for a listing without a photo', async () => {
    await renderScreen(() => <ListingPhoto url={null} category="cafe" size={68} />);

    expect(queryTile()).not.toBeNull();
  });

  it('draws no pattern tile under a photo', async () => {
    await renderScreen(() => <ListingPhoto url="https://example.com/1.jpg" category="cafe" size={68} />);

    expect(queryTile()).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildLandmark } from '../../../../test/fixtures/content';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createProblemReply, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LandmarkDetailScreen } from './LandmarkDetailScreen';

async function renderLandmark({ reply = [200, buildLandmark()], stores = [] } = {}) {
  mockApi.onGet('/landmarks/landmark-1').reply(...reply);
  mockApi.onGet('/stores').reply(200, createPage(stores));
  const result = await renderScreen(LandmarkDetailScreen, { params: { landmarkId: 'landmark-1' } });
  await advanceTime();
  return result;
}

describe('LandmarkDetailScreen', () => {
  it('shows each paragraph of the guide', async () => {
    await renderLandmark();

    expect(screen.getByText('Completed in 1791.')).toBeOnTheScreen();
    expect(screen.getByText('Reopened in 1989.')).toBeOnTheScreen();
  });

  it('lists the stores around the landmark, not around the user', async () => {
    await renderLandmark({ stores: [buildNearbyStore()] });

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
    expect(getLastQueryParams('/stores')).toMatchObject({ lat: 52.5163, lng: 13.3777 });
  });

  it('hides the stores section when it is empty', async () => {
    await renderLandmark();

    expect(screen.queryByText('Arabic stores nearby')).not.toBeOnTheScreen();
  });

  it('opens directions', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderLandmark();

    await pressControl('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('52.5163,13.3777'));
  });

  it('shares its public page', async () => {
    const { services } = await renderLandmark();

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Brandenburg Gate',
      url: 'https://api.example.com/share/landmarks/landmark-1',
    });
  });

  it('says that a deleted landmark is no longer available', async () => {
    await renderLandmark({ reply: createProblemReply(404, 'not_found') });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

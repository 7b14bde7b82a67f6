import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildLandmark } from '../../../../test/fixtures/content';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { getMapRegion, moveMap } from '../../../../test/mapScreen';
import { createPage, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LandmarksScreen } from './LandmarksScreen';

async function renderLandmarks(landmarks, { view, services } = {}) {
  mockApi.onGet('/landmarks').reply(200, createPage(landmarks));
  const result = await renderScreen(LandmarksScreen, { params: { view }, services });
  await advanceTime();
  return result;
}

describe('LandmarksScreen', () => {
  it('lists a landmark with its distance and city', async () => {
    await renderLandmarks([buildLandmark()]);

    expect(screen.getByRole('button', { name: /Brandenburg Gate/ })).toHaveTextContent(/5\.3 km.*Berlin/);
  });

  it('names the country of a landmark that is far from every city', async () => {
    await renderLandmarks([buildLandmark({ name: 'Zugspitze', lat: 47.421, lng: 10.985 })]);

    expect(screen.getByText('Germany')).toBeOnTheScreen();
  });

  it('switches to the map', async () => {
    await renderLandmarks([buildLandmark()]);

    await pressControl('Show landmarks on the map');

    expect(screen.getByTestId('marker-landmark')).toBeOnTheScreen();
  });

  it('frames the nearest city only', async () => {
    const eiffelTower = buildLandmark({ id: 'landmark-2', lat: 48.8584, lng: 2.2945 });

    await renderLandmarks([buildLandmark(), eiffelTower], { view: 'map' });

    expect(getMapRegion()).toMatchObject({ lat: 52.5163, lng: 13.3777 });
  });

  it('loads the landmarks around the centre after a pan', async () => {
    await renderLandmarks([buildLandmark()], { view: 'map' });

    await moveMap({ lat: 48.85, lng: 2.35, latDelta: 0.1, lngDelta: 0.1 });

    expect(getLastQueryParams('/landmarks')).toMatchObject({ lat: 48.85, lng: 2.35 });
  });

  it('opens a guide from the preview of its pin', async () => {
    const { onNavigate } = await renderLandmarks([buildLandmark()], { view: 'map' });
    await pressControl('Brandenburg Gate, landmark');

    await pressControl('Read guide');

    expect(onNavigate).toHaveBeenCalledWith('LandmarkDetail', { landmarkId: 'landmark-1' });
  });

  it('shows the list in a build that has no map', async () => {
    await renderLandmarks([buildLandmark()], { view: 'map', services: { MapView: null } });

    expect(screen.getByText('Brandenburg Gate')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderLandmarks([], { view: 'map' });

    expect(screen.getByText('No landmarks yet')).toBeOnTheScreen();
  });

  describe('with two landmarks whose pins would overlap', () => {
    const REICHSTAG = { lat: 52.5186, lng: 13.3762 };

    async function renderOverlappingLandmarks(secondPosition) {
      await renderLandmarks([buildLandmark(), buildLandmark({ id: 'landmark-2', ...secondPosition })], { view: 'map' });
      await moveMap({ lat: 52.52, lng: 13.38, latDelta: 0.2, lngDelta: 0.2 });
    }

    it('draws one cluster', async () => {
      await renderOverlappingLandmarks(REICHSTAG);

      expect(screen.getByTestId(/^marker-/)).toHaveAccessibleName('2 landmarks');
    });

    it('draws two landmarks at one address side by side', async () => {
      await renderOverlappingLandmarks({ lat: 52.5163, lng: 13.3777 });

      await pressControl('2 landmarks');
      await moveMap(getMapRegion());

      const [firstLng, secondLng] = screen.getAllByTestId('marker-landmark').map(pin => pin.props.lng);
      const lngPerDp = getMapRegion().lngDelta / Dimensions.get('window').width;
      expect(Math.abs(firstLng - secondLng) / lngPerDp).toBeCloseTo(44);
    });

    it.each([
      ['300 m apart', REICHSTAG],
      ['at one address', { lat: 52.5163, lng: 13.3777 }],
    ])('zooms in to both pins when they are %s', async (_spacing, secondPosition) => {
      await renderOverlappingLandmarks(secondPosition);

      await pressControl('2 landmarks');
      await moveMap(getMapRegion());

      expect(screen.getAllByTestId('marker-landmark')).toHaveLength(2);
    });
  });
});

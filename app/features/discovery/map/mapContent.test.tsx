import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { buildBanner, buildLandmark } from '../../../../test/fixtures/content';
import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { mockMarkers, moveMap, renderMapScreen } from '../../../../test/mapScreen';
import { createPage, getLastQueryParams, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StoreMap } from './StoreMap';

beforeEach(() => mockMarkers([buildStoreMarker()]));

describe('landmarks', () => {
  const ADJACENT_LANDMARKS = [
    buildLandmark(),
    buildLandmark({ id: 'landmark-2', name: 'Reichstag', lat: 52.5186, lng: 13.3762 }),
  ];

  beforeEach(() => {
    mockApi.onGet('/landmarks').reply(200, createPage([buildLandmark()]));
  });

  it('are requested for the search area', async () => {
    await renderMapScreen();

    expect(getLastQueryParams('/landmarks')).toMatchObject({ ...DEVICE_POSITION, radius: 5 });
  });

  it('replace the preview of a store when selected', async () => {
    await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('Brandenburg Gate, landmark');

    expect(screen.getByText('Read guide')).toBeOnTheScreen();
    expect(screen.queryByText('View store')).not.toBeOnTheScreen();
  });

  it('form a cluster where their pins would overlap', async () => {
    mockApi.onGet('/landmarks').reply(200, createPage(ADJACENT_LANDMARKS));

    await renderMapScreen();

    expect(screen.getByTestId('marker-cluster')).toHaveAccessibleName('2 landmarks');
  });

  it.each([
    ['pin', [buildLandmark()], 'marker-landmark'],
    ['cluster', ADJACENT_LANDMARKS, 'marker-cluster'],
  ])("move their %s from under a store's pin", async (_description, landmarks, testId) => {
    const { lat, lng } = buildLandmark();
    mockMarkers([buildStoreMarker({ lat, lng })]);
    mockApi.onGet('/landmarks').reply(200, createPage(landmarks));

    await renderMapScreen();

    expect(screen.getByTestId(testId).props.lat).toBeLessThan(lat);
  });

  it("close a store's preview when their cluster is pressed", async () => {
    mockApi.onGet('/landmarks').reply(200, createPage(ADJACENT_LANDMARKS));
    await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('2 landmarks');

    expect(screen.queryByText('View store')).not.toBeOnTheScreen();
  });

  it('keep the selected pin out of a cluster', async () => {
    mockApi.onGet('/landmarks').reply(200, createPage(ADJACENT_LANDMARKS));
    await renderMapScreen();
    await moveMap({ lat: 52.517, lng: 13.377, latDelta: 0.01, lngDelta: 0.01 });
    await pressControl('Reichstag, landmark');

    await moveMap({ lat: 52.517, lng: 13.377, latDelta: 0.2, lngDelta: 0.2 });

    expect(screen.getByTestId('marker-landmarkSelected')).toBeOnTheScreen();
  });

  it('are hidden during a text search', async () => {
    await renderScreen(() => <StoreMap searchText="falafel" />);
    await advanceTime();

    expect(screen.getByTestId('marker-store')).toBeOnTheScreen();
    expect(screen.queryByTestId('marker-landmark')).not.toBeOnTheScreen();
  });

  it('are on the radar even without a store', async () => {
    mockApi.onGet('/stores').reply(200, createPage([]));
    await renderMapScreen();
    await pressControl(/Radar/);

    await pressControl('Brandenburg Gate, landmark');

    expect(screen.getByText('Read guide')).toBeOnTheScreen();
  });
});

describe('visits', () => {
  function listVisitKinds() {
    return listRequestBodies('post', '/stores/store-1/visit').map(body => body.kind);
  }

  it('records a map tap for a pin', async () => {
    await renderMapScreen();

    await pressControl('Jasmine House');

    expect(listVisitKinds()).toEqual(['mapTap']);
  });

  it('records a map tap for a blip', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore({ isPromoted: true })]));
    await renderMapScreen();
    await pressControl(/Radar/);

    await pressControl('Jasmine House, promoted');

    expect(listVisitKinds()).toEqual(['mapTap']);
  });

  it('records directions from the preview', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('Directions');

    expect(listVisitKinds()).toContain('directions');
  });
});

describe('the banner', () => {
  it('can be hidden', async () => {
    mockApi.onGet('/banners').reply(200, createPage([buildBanner({ placement: 'map' })]));
    await renderMapScreen();
    await pressControl('Ad options');

    await pressControl(/Hide this ad/);

    expect(screen.queryByText('Send parcels')).not.toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  let replacedPlatform;
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  it('closes an open preview', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderMapScreen();
    await pressControl('Jasmine House');
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => {
      handleBackPress();
    });

    expect(screen.queryByText('View store')).not.toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { buildClusterMarker, buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { getMapRegion, mockMarkers, moveMap, renderMapScreen } from '../../../../test/mapScreen';
import { createPage, getLastQueryParams, listRequestBodies, mockApi } from '../../../../test/mockApi';

describe('pins', () => {
  beforeEach(() => {
    mockMarkers([buildStoreMarker()]);
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
  });

  it('selects a pressed pin and previews its store', async () => {
    await renderMapScreen();

    await pressControl('Jasmine House');

    expect(screen.getByTestId('marker-storeSelected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /until 23:00/ })).toHaveTextContent(/Jasmine House.*0\.4 km/);
  });

  it('labels the preview of a promoted store', async () => {
    mockMarkers([buildStoreMarker({ isPromoted: true })]);
    await renderMapScreen();

    await pressControl('Jasmine House, promoted');

    expect(screen.getByRole('button', { name: /until 23:00/ })).toHaveTextContent(/Promoted/);
  });

  it('opens directions from the preview', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('52.4865,13.4394'));
  });

  it('opens the store even if the details of its preview failed to load', async () => {
    mockApi.onGet('/stores/store-1').networkError();
    const { onNavigate } = await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('View store');

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });

  it('closes the preview when the map is pressed', async () => {
    await renderMapScreen();
    await pressControl('Jasmine House');

    fireEvent.press(screen.getByTestId('map'));

    expect(screen.queryByText('View store')).not.toBeOnTheScreen();
  });

  it('pans south for a pin that its preview would cover', async () => {
    mockMarkers([buildStoreMarker({ lat: 52.44 })]);
    await renderMapScreen();
    const initialRegion = getMapRegion();

    await pressControl('Jasmine House');

    expect(getMapRegion().lat).toBeLessThan(initialRegion.lat);
  });

  it('keeps the selected pin when the next viewport clusters its store', async () => {
    await renderMapScreen();
    await pressControl('Jasmine House');
    mockMarkers([buildClusterMarker()]);

    await moveMap({ ...getMapRegion(), latDelta: 1, lngDelta: 1 });

    expect(screen.getByTestId('marker-storeSelected')).toBeOnTheScreen();
  });

  it('closes the preview when the search changes', async () => {
    await renderMapScreen();
    await pressControl('Jasmine House');

    await pressControl('1 km', 'radio');

    expect(screen.queryByText('View store')).not.toBeOnTheScreen();
  });
});

describe('clusters', () => {
  it('announces a count that is not exact as a minimum', async () => {
    mockMarkers([buildClusterMarker({ count: 20, isCountExact: false })]);
    await renderMapScreen();

    expect(await screen.findByRole('button', { name: 'At least 20 stores' })).toBeOnTheScreen();
  });

  it('zooms to the padded bounds of a pressed cluster', async () => {
    mockMarkers([buildClusterMarker({ bounds: { south: 52, west: 13, north: 53, east: 14 } })]);
    await renderMapScreen();

    await pressControl('12 stores');

    expect(getMapRegion()).toEqual({ lat: 52.5, lng: 13.5, latDelta: 2.2, lngDelta: 1.5 });
  });

  it('lists the stores of a cluster that no zoom separates', async () => {
    mockMarkers([buildClusterMarker({ lat: 52.49, lng: 13.44, listRadius: 0.002 })]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    await renderMapScreen();

    await pressControl('12 stores');

    expect(getLastQueryParams('/stores')).toMatchObject({ lat: 52.49, lng: 13.44, radius: 0.002 });
    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('lists the stores at the coordinates of a cluster that is drawn beside the device', async () => {
    mockMarkers([buildClusterMarker({ ...DEVICE_POSITION, listRadius: 0.002 })]);
    await renderMapScreen();

    await pressControl('12 stores');

    expect(getLastQueryParams('/stores')).toMatchObject({ ...DEVICE_POSITION, radius: 0.002 });
  });

  it('measures a listed store from the search origin, not from its cluster', async () => {
    mockMarkers([buildClusterMarker({ listRadius: 0.002 })]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore({ distanceKm: 0 })]));
    await renderMapScreen();

    await pressControl('12 stores');

    expect(screen.getByText('0.4 km')).toBeOnTheScreen();
  });

  it("records a map tap for a store that is opened from a cluster's list", async () => {
    mockMarkers([buildClusterMarker({ listRadius: 0.002 })]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    await renderMapScreen();
    await pressControl('12 stores');

    await pressControl(/^Jasmine House/);

    expect(listRequestBodies('post', '/stores/store-1/visit')).toMatchObject([{ kind: 'mapTap' }]);
  });

  it('says that a cluster holds a promoted store', async () => {
    mockMarkers([buildClusterMarker({ hasPromotedStore: true })]);

    await renderMapScreen();

    expect(screen.getByTestId('marker-cluster')).toHaveAccessibleName('12 stores, including a promoted one');
  });
});

import { screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { MUNICH } from '../../../../test/fixtures/cities';
import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { getMapRegion, mockMarkers, moveMap, renderMapScreen } from '../../../../test/mapScreen';
import { createPage, createPendingReply, getLastQueryParams, mockApi } from '../../../../test/mockApi';

const DISTANT_REGION = { lat: 53, lng: 14, latDelta: 0.5, lngDelta: 1 };

describe('search area', () => {
  beforeEach(() => mockMarkers([buildStoreMarker()]));

  it('requests the markers of the viewport at which the map rests', async () => {
    await renderMapScreen();

    await moveMap(DISTANT_REGION);

    expect(getLastQueryParams('/map/markers')).toEqual({
      ...DEVICE_POSITION,
      radius: 5,
      south: 52.75,
      west: 13.5,
      north: 53.25,
      east: 14.5,
    });
  });

  it('zooms out to a wider radius', async () => {
    await renderMapScreen();
    const initialRegion = getMapRegion();

    await pressControl('25 km', 'radio');

    expect(getMapRegion().latDelta).toBeCloseTo(5 * initialRegion.latDelta);
  });

  it('moves the origin to the centre of a searched area', async () => {
    await renderMapScreen();
    await moveMap(DISTANT_REGION);

    await pressControl('Search this area');

    expect(getLastQueryParams('/map/markers')).toMatchObject({ lat: 53, lng: 14 });
  });

  it('does not move the map for a searched area', async () => {
    await renderMapScreen();
    await moveMap(DISTANT_REGION);
    const previousRegion = getMapRegion();

    await pressControl('Search this area');

    expect(getMapRegion()).toBe(previousRegion);
  });

  it('returns the origin to the device with the locate button', async () => {
    await renderMapScreen();
    await moveMap(DISTANT_REGION);
    await pressControl('Search this area');

    await pressControl('Go to my location');

    expect(screen.getByTestId('map').props.circle.center).toMatchObject(DEVICE_POSITION);
  });

  it('centres on the profile city with the banner when location is denied', async () => {
    const permissions = createFakePermissions({ status: 'blocked' });

    await renderMapScreen({ services: { permissions }, preferences: { cityId: MUNICH.id } });

    expect(getMapRegion()).toMatchObject({ lat: MUNICH.lat, lng: MUNICH.lng });
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('lets the user dismiss the location banner', async () => {
    const permissions = createFakePermissions({ status: 'blocked' });
    await renderMapScreen({ services: { permissions }, preferences: { cityId: MUNICH.id } });

    await pressControl('Close');

    expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
  });

  it('shows the dismissed banner again when the user asks for a blocked location', async () => {
    const permissions = createFakePermissions({ status: 'blocked' });
    await renderMapScreen({ services: { permissions }, preferences: { cityId: MUNICH.id } });
    await pressControl('Close');

    await pressControl('Go to my location');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('omits the user location, which would prompt on iOS, when location is denied', async () => {
    const permissions = createFakePermissions({ status: 'requestable' });

    await renderMapScreen({ services: { permissions }, preferences: { cityId: MUNICH.id } });

    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', false);
  });
});

describe('filters', () => {
  beforeEach(() => mockMarkers([buildStoreMarker()]));

  it.each([
    ['Open now', { openNow: true }],
    ['Has offer', { hasOffer: true }],
    ['Groceries', { category: 'grocery' }],
  ])('applies "%s" to the markers', async (name, expected) => {
    await renderMapScreen();
    await pressControl('Filters');

    await pressControl(name);

    expect(getLastQueryParams('/map/markers')).toMatchObject(expected);
  });

  it('counts the active filters on the filter button', async () => {
    await renderMapScreen();
    await pressControl('Filters');

    await pressControl('Open now');
    await pressControl('Groceries');
    await pressControl('Show results');

    expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a spinner while markers load', async () => {
    mockApi.onGet('/map/markers').reply(createPendingReply);

    await renderMapScreen();

    expect(screen.getByLabelText('Looking for stores…')).toBeOnTheScreen();
  });

  it('reports a search area without stores', async () => {
    mockMarkers([]);
    mockApi.onGet('/stores').reply(200, createPage([]));

    await renderMapScreen();

    expect(screen.getByText('No stores nearby')).toBeOnTheScreen();
    expect(screen.getByText('Widen the radius.')).toBeOnTheScreen();
  });

  it('offers to show all results when only the viewport is empty', async () => {
    mockMarkers([]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));

    await renderMapScreen();

    expect(screen.getByRole('button', { name: 'Show all results' })).toBeOnTheScreen();
    expect(screen.queryByText('No stores nearby')).not.toBeOnTheScreen();
  });

  it('loads the markers on a retry after a failure', async () => {
    mockApi.onGet('/map/markers').networkError();
    await renderMapScreen();
    mockMarkers([buildStoreMarker()]);

    await pressControl('Try again');

    expect(screen.getByTestId('marker-store')).toBeOnTheScreen();
  });

  it('asks for a city when there is no origin', async () => {
    await renderMapScreen({ services: { permissions: createFakePermissions({ status: 'blocked' }) } });

    expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  });

  it('lists the stores in a build without a map', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));

    await renderMapScreen({ services: { MapView: null } });

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('keeps the radius when switching to Radar', async () => {
    mockMarkers([buildStoreMarker()]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    await renderMapScreen();
    await pressControl('10 km', 'radio');

    await pressControl('Radar');

    expect(getLastQueryParams('/stores')).toMatchObject({ radius: 10 });
  });
});

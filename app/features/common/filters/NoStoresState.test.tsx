import { screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { MUNICH } from '../../../../test/fixtures/cities';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { FilterChips } from './FilterChips';
import { NoStoresState } from './NoStoresState';
import { useStoreSearchQuery } from './useStoreSearchQuery';

function EmptyResults(props) {
  const searchQuery = useStoreSearchQuery();
  return (
    <>
      <FilterChips textFilterNames={[]} />
      {searchQuery && <NoStoresState searchQuery={searchQuery} {...props} />}
    </>
  );
}

async function renderEmptyResults(props, options) {
  const result = await renderScreen(() => <EmptyResults {...props} />, options);
  await advanceTime();
  return result;
}

function mockNearestStore(fields) {
  mockApi.onGet('/nearest-store').reply(200, { store: fields && { id: 'store-1', ...DEVICE_POSITION, ...fields } });
}

describe('NoStoresState', () => {
  it('widens in one step to the radius that has a store', async () => {
    mockNearestStore({ distanceKm: 18 });
    await renderEmptyResults();

    await pressControl('Widen to 25 km');

    expect(screen.getByRole('button', { name: '25 km' })).toBeOnTheScreen();
  });

  it('moves the origin to the nearest city that has a store', async () => {
    mockNearestStore({ ...MUNICH, distanceKm: 500 });
    await renderEmptyResults();

    await pressControl('Show stores in Munich');

    expect(getLastQueryParams('/nearest-store')).toMatchObject({ lat: MUNICH.lat, lng: MUNICH.lng });
  });

  it("also widens the radius for a store on that city's outskirts", async () => {
    mockNearestStore({ lat: MUNICH.lat + 0.06, lng: MUNICH.lng, distanceKm: 500 });
    await renderEmptyResults();

    await pressControl('Show stores in Munich');

    expect(screen.getByRole('button', { name: '10 km' })).toBeOnTheScreen();
  });

  it('moves the origin to a store that is near no listed city', async () => {
    mockNearestStore({ lat: 66, lng: 17, distanceKm: 1500 });
    await renderEmptyResults();

    await pressControl('Show the nearest stores');

    expect(getLastQueryParams('/nearest-store')).toMatchObject({ lat: 66, lng: 17 });
  });

  it('offers no wider radius when no store matches at any distance', async () => {
    mockNearestStore(null);

    await renderEmptyResults();

    expect(screen.queryByRole('button', { name: /^Widen/ })).toBeNull();
  });

  it('does not advise a wider radius that has no store', async () => {
    mockNearestStore(null);

    await renderEmptyResults();

    expect(screen.queryByText('Widen the radius.')).toBeNull();
  });

  it('widens the radius to the next option when the nearest store is unknown', async () => {
    await renderEmptyResults();

    await pressControl('Widen to 10 km');

    expect(screen.getByRole('button', { name: '10 km' })).toBeOnTheScreen();
  });

  it('offers the next radius when the nearest store is inside the current one', async () => {
    mockNearestStore({ distanceKm: 2 });

    await renderEmptyResults();

    expect(screen.getByRole('button', { name: 'Widen to 10 km' })).toBeOnTheScreen();
  });

  it('suggests another city at the widest radius', async () => {
    await renderEmptyResults();

    await pressControl('Widen to 10 km');
    await pressControl('Widen to 25 km');

    expect(screen.getByText('We found nothing within 25 km. Try another city.')).toBeOnTheScreen();
  });

  it('invites a visitor to sign in and suggest a store', async () => {
    await renderEmptyResults();

    await pressControl('Add a missing place');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('opens the suggestion form for a member', async () => {
    const { onNavigate } = await renderEmptyResults({}, { user: buildUser() });

    await pressControl('Add a missing place');

    expect(onNavigate).toHaveBeenCalledWith('SuggestStore', undefined);
  });

  it('opens the city picker', async () => {
    const { onNavigate } = await renderEmptyResults();

    await pressControl('Change city');

    expect(onNavigate).toHaveBeenCalledWith('CityPicker', { purpose: 'browse' });
  });

  it('clears every filter except the radius', async () => {
    await renderEmptyResults();
    await pressControl('Widen to 10 km');
    await pressControl('Open now');

    await pressControl('Clear filters');

    expect(screen.getByRole('button', { name: 'Open now' })).not.toBeSelected();
    expect(screen.getByRole('button', { name: '10 km' })).toBeOnTheScreen();
  });

  it('does not offer to clear filters that its list ignores', async () => {
    await renderEmptyResults({ ignoresFilters: true });

    await pressControl('Open now');

    expect(screen.queryByText('Clear filters')).not.toBeOnTheScreen();
  });
});

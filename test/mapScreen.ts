import { fireEvent, screen } from '@testing-library/react-native';

import { MapScreen } from '../app/features/discovery/map/MapScreen';
import { advanceTime } from './launch';
import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

/** An empty marker response triggers a second request, for the whole search area. */
async function settleRequests() {
  await advanceTime();
  await advanceTime();
}

export function mockMarkers(markers) {
  mockApi.onGet('/map/markers').reply(200, { data: markers });
}

export async function renderMapScreen(options) {
  const result = await renderScreen(MapScreen, options);
  await settleRequests();
  return result;
}

export async function moveMap(region) {
  fireEvent(screen.getByTestId('map'), 'regionChange', region);
  await settleRequests();
}

export function getMapRegion() {
  return screen.getByTestId('map').props.region;
}

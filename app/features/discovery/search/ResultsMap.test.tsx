import { fireEvent, screen } from '@testing-library/react-native';

import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MapScreen } from '../map/MapScreen';
import { SearchScreen } from './SearchScreen';

/** Only the Radar's rows name a compass direction. */
const RADAR_DIRECTION = 'North-east';

beforeEach(() => {
  mockApi.onGet('/stores').reply(({ params }) => [200, createPage(params.q === 'falafel' ? [buildNearbyStore()] : [])]);
});

async function typeQuery(params) {
  await renderScreen(SearchScreen, { params });
  fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), 'falafel');
  await advanceTime(300);
  await advanceTime();
}

async function submitQuery() {
  fireEvent(screen.getByPlaceholderText('Store, item, service'), 'submitEditing');
  await advanceTime();
}

describe("a search's results", () => {
  it('switch from the map to the Radar', async () => {
    await typeQuery();
    await pressControl('Map');

    await pressControl('Radar');

    expect(screen.getByText(RADAR_DIRECTION)).toBeOnTheScreen();
  });

  it('are counted once on the Radar', async () => {
    await typeQuery({ mapMode: 'radar' });

    await submitQuery();

    expect(screen.getAllByText('1 result')).toHaveLength(1);
  });
});

describe('a search from the Map tab', () => {
  it("receives the tab's mode", async () => {
    const { onNavigate } = await renderScreen(MapScreen);
    await pressControl('Radar');

    await pressControl('Search nearby');

    expect(onNavigate).toHaveBeenCalledWith('Search', { startsWith: 'keyboard', mapMode: 'radar' });
  });

  it('shows a list until the text is submitted', async () => {
    await typeQuery({ mapMode: 'radar' });

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
    expect(screen.queryByText(RADAR_DIRECTION)).toBeNull();
  });

  it('shows the submitted text on the Radar', async () => {
    await typeQuery({ mapMode: 'radar' });

    await submitQuery();

    expect(screen.getByText(RADAR_DIRECTION)).toBeOnTheScreen();
  });

  it('shows the submitted text on the map', async () => {
    await typeQuery({ mapMode: 'map' });

    await submitQuery();

    expect(mockApi.history.get.find(request => request.url === '/map/markers').params.q).toBe('falafel');
  });

  it('keeps the view that the user selected at the next submission', async () => {
    await typeQuery({ mapMode: 'map' });
    await submitQuery();
    await pressControl('Radar');

    await submitQuery();

    expect(screen.getByText(RADAR_DIRECTION)).toBeOnTheScreen();
  });
});

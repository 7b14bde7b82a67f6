import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const OPEN_FILTER = { name: 'open', text: 'open now', isMet: true, remainingText: 'falafel' };
const DELIVERY_FILTER = { name: 'delivery', text: 'delivery', isMet: true, remainingText: 'falafel' };
const REMOVE_OPEN_LABEL = /^Remove “.*open now/;

function getSearchField() {
  return screen.getByPlaceholderText('Store, item, service');
}

async function renderEmptyResults(text, filters, nearestStore = null) {
  const emptyPage = { ...createPage([]), interpretation: { filters, ignoredWords: [] } };
  mockApi.onGet('/stores').reply(200, emptyPage);
  mockApi.onGet('/items').reply(200, emptyPage);
  mockApi.onGet('/map/markers').reply(200, { data: [] });
  mockApi.onGet('/nearest-store').reply(200, { store: nearestStore });
  await renderScreen(SearchScreen);
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(300);
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

describe('an empty search whose text sets a filter', () => {
  it('removes the words of the filter from the text', async () => {
    await renderEmptyResults('falafel open now', [OPEN_FILTER]);

    await pressControl(REMOVE_OPEN_LABEL);

    expect(getSearchField()).toHaveDisplayValue('falafel');
  });

  it('offers no change of city', async () => {
    await renderEmptyResults('falafel open now', [OPEN_FILTER]);

    expect(screen.queryByRole('button', { name: 'Change city' })).toBeNull();
  });

  it('offers the removal in the Products segment', async () => {
    await renderEmptyResults('falafel open now', [OPEN_FILTER]);

    await pressControl(/Products/, 'radio');

    expect(screen.getByRole('button', { name: REMOVE_OPEN_LABEL })).toBeOnTheScreen();
  });

  it('offers the removal on the map', async () => {
    await renderEmptyResults('falafel open now', [OPEN_FILTER]);

    await pressControl('Map');
    await advanceTime();

    expect(screen.getByRole('button', { name: REMOVE_OPEN_LABEL })).toBeOnTheScreen();
  });

  it('offers a wider radius that has a match before the removal', async () => {
    await renderEmptyResults('falafel open now', [OPEN_FILTER], { id: 'store-1', ...DEVICE_POSITION, distanceKm: 18 });

    const buttons = screen.getAllByRole('button', { name: /^(Widen|Remove “)/ });

    expect(buttons).toHaveLength(2);
    expect(buttons[0]).toHaveAccessibleName('Widen to 25 km');
  });

  it('offers to remove a filter other than open', async () => {
    await renderEmptyResults('falafel delivery', [DELIVERY_FILTER]);

    expect(screen.getByRole('button', { name: /^Remove “.*delivery/ })).toBeOnTheScreen();
  });

  it('offers to remove open before any other filter', async () => {
    await renderEmptyResults('falafel delivery open now', [DELIVERY_FILTER, OPEN_FILTER]);

    expect(screen.getByRole('button', { name: REMOVE_OPEN_LABEL })).toBeOnTheScreen();
  });

  it.each(['halal', 'cheapest'])('does not offer to remove %s', async name => {
    await renderEmptyResults(`falafel ${name}`, [{ name, text: name, isMet: true, remainingText: 'falafel' }]);

    expect(screen.queryByRole('button', { name: /^Remove “/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Change city' })).toBeOnTheScreen();
  });
});

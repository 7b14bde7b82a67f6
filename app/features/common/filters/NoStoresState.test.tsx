import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { FilterChips } from './FilterChips';
import { NoStoresState } from './NoStoresState';

function renderEmptyResults(props) {
  return renderScreen(() => (
    <>
      <FilterChips />
      <NoStoresState {...props} />
    </>
  ));
}

describe('NoStoresState', () => {
  it('widens the radius to the next option', async () => {
    await renderEmptyResults();

    await pressControl('Widen to 10 km');

    expect(screen.getByRole('button', { name: '10 km' })).toBeOnTheScreen();
  });

  it('suggests another city at the widest radius', async () => {
    await renderEmptyResults();

    await pressControl('Widen to 10 km');
    await pressControl('Widen to 25 km');

    expect(screen.getByText('We found nothing within 25 km. Try another city.')).toBeOnTheScreen();
  });

  it('invites a visitor to sign in and list a store at the widest radius', async () => {
    await renderEmptyResults();
    await pressControl('Widen to 10 km');
    await pressControl('Widen to 25 km');

    await pressControl('List your store for free');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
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

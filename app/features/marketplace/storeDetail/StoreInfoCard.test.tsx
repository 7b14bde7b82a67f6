import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { StoreInfoCard } from './StoreInfoCard';

function renderCard(storeFields, options) {
  return renderScreen(() => <StoreInfoCard store={buildStore(storeFields)} />, options);
}

describe('StoreInfoCard', () => {
  it('keeps the order of a phone number in Arabic', async () => {
    await renderCard({ formattedPhone: '+49 30 1234 5678' }, { preferences: { language: 'ar' } });

    expect(screen.getByText('\u2066+49 30 1234 5678\u2069')).toBeOnTheScreen();
  });

  it.each([
    [{ fri: '09:00-13:00,18:00-02:00' }, 'Today 09:00 to 13:00, 18:00 to 02:00'],
    [{ fri: '00:00-24:00' }, 'Today 24 hours'],
  ])('describes %j on a Friday as "%s"', async (hours, expectedText) => {
    await renderCard({ hours });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a store without hours on a Friday is closed today', async () => {
    await renderCard({ hours: { sat: '09:00-13:00' }, openStatus: { ...buildStore().openStatus, isOpen: false } });

    expect(screen.getByText('Closed today')).toBeOnTheScreen();
  });

  it('names no day as today once a cached status is outdated', async () => {
    jest.setSystemTime(new Date('2027-02-14T12:00:00Z'));

    await renderCard();

    expect(screen.getByText('Opening hours')).toBeOnTheScreen();
  });

  it('expands to the hours of the whole week', async () => {
    await renderCard({ hours: { mon: '10:00-16:00', fri: '08:00-23:00' } });

    await pressControl(/Today/);

    expect(screen.getByText('10:00 to 16:00')).toBeOnTheScreen();
    expect(screen.getAllByText('Closed')).toHaveLength(5);
  });

  it('copies the address without direction marks', async () => {
    const { services } = await renderCard();

    await pressControl(/Sonnenallee/);

    expect(services.clipboard.copyText).toHaveBeenCalledWith('Sonnenallee 84, 12045 Berlin');
  });

  it('shows a service area without coordinates or a link to the maps app', async () => {
    await renderCard({ serviceRadiusKm: 15, address: '' });

    expect(screen.getByText('Serves up to 15 km')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /52\.48|maps app/ })).toEqual([]);
  });

  it('links to the maps app in a build without a map', async () => {
    await renderCard({}, { services: { MapView: null } });

    expect(screen.getByRole('button', { name: 'Open in the maps app' })).toBeOnTheScreen();
  });
});

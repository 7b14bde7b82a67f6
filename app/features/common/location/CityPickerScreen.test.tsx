import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { MUNICH } from '../../../../test/fixtures/cities';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { useAppSelector } from '../../../state/hooks';
import { findCityById } from './cityLookup';
import { CityPickerScreen } from './CityPickerScreen';
import { useSearchOrigin } from './useSearchOrigin';

function ObservedCityPicker(screenProps) {
  const origin = useSearchOrigin();
  const profileCity = useAppSelector(state => findCityById(state.preferences.cityId));

  return (
    <>
      <CityPickerScreen {...screenProps} />
      <Text testID="origin">{`${origin?.source} ${origin?.city?.en}`}</Text>
      <Text testID="profileCity">{profileCity?.en}</Text>
    </>
  );
}

function renderPicker(purpose, options) {
  return renderScreen(ObservedCityPicker, { params: { purpose }, ...options });
}

describe('CityPickerScreen', () => {
  it('suggests cities near the device before anything is typed', async () => {
    await renderPicker('browse');

    expect(screen.getByRole('button', { name: 'Potsdam' })).toBeOnTheScreen();
  });

  it('lists a matching city with its country', async () => {
    await renderPicker('browse');

    fireEvent.changeText(screen.getByPlaceholderText('Search for a city or country'), 'ميونخ');

    expect(screen.getByRole('button', { name: 'Munich' })).toHaveTextContent(/Germany/);
  });

  it('says when no city matches', async () => {
    await renderPicker('browse');

    fireEvent.changeText(screen.getByPlaceholderText('Search for a city or country'), 'qqqq');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  it('moves the origin to a city picked for browsing', async () => {
    await renderPicker('browse');

    await pressControl('Paris');

    expect(screen.getByTestId('origin')).toHaveTextContent('pickedCity Paris');
  });

  it('closes after a pick', async () => {
    const { onNavigate } = await renderPicker('browse');

    await pressControl('Paris');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('keeps an existing profile city while browsing', async () => {
    await renderPicker('browse', { preferences: { cityId: MUNICH.id } });

    await pressControl('Paris');

    expect(screen.getByTestId('profileCity')).toHaveTextContent('Munich');
  });

  it('sets a missing profile city while browsing', async () => {
    await renderPicker('browse');

    await pressControl('Paris');

    expect(screen.getByTestId('profileCity')).toHaveTextContent('Paris');
  });

  it('replaces the profile city when opened for the profile', async () => {
    await renderPicker('profile', { preferences: { cityId: MUNICH.id } });

    await pressControl('Paris');

    expect(screen.getByTestId('profileCity')).toHaveTextContent('Paris');
  });

  it('returns the origin to the device', async () => {
    await renderPicker('browse');
    await pressControl('Paris');

    await pressControl('Use my location');

    expect(screen.getByTestId('origin')).toHaveTextContent('device Berlin');
  });

  it('sets the profile city to the city of the device', async () => {
    await renderPicker('profile');

    await pressControl('Use my location');

    expect(screen.getByTestId('profileCity')).toHaveTextContent('Berlin');
  });

  it('offers the system settings when a blocked location is requested', async () => {
    const permissions = createFakePermissions({ status: 'blocked' });
    await renderPicker('browse', { services: { permissions } });
    await pressControl('Use my location');

    await pressControl('Open settings');

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('explains why a blocked location cannot be used', async () => {
    await renderPicker('browse', { services: { permissions: createFakePermissions({ status: 'blocked' }) } });

    await pressControl('Use my location');

    expect(screen.getByText(/Allow Qareeb to use your location/)).toBeOnTheScreen();
  });
});

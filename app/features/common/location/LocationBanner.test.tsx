import { screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { MUNICH } from '../../../../test/fixtures/cities';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { LocationBanner } from './LocationBanner';

function renderDeniedBanner() {
  return renderScreen(LocationBanner, {
    preferences: { cityId: MUNICH.id },
    services: { permissions: createFakePermissions({ status: 'blocked' }) },
  });
}

describe('LocationBanner', () => {
  it('renders nothing while the device is located', async () => {
    await renderScreen(LocationBanner);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('names the city that replaces a denied position', async () => {
    await renderDeniedBanner();

    expect(screen.getByText('Showing results around central Munich.')).toBeOnTheScreen();
  });

  it('opens the system settings after a denial', async () => {
    const { services } = await renderDeniedBanner();

    await pressControl('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  it('is busy while a retry waits for the position', async () => {
    const getCurrentPosition = jest
      .fn()
      .mockResolvedValueOnce(null)
      .mockReturnValue(new Promise(() => {}));
    await renderScreen(LocationBanner, { services: { geolocation: { getCurrentPosition } } });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
  });

  it('disappears when a retry finds the position', async () => {
    const getCurrentPosition = jest.fn().mockResolvedValueOnce(null).mockResolvedValue(DEVICE_POSITION);
    await renderScreen(LocationBanner, { services: { geolocation: { getCurrentPosition } } });

    await pressControl('Try again');

    expect(screen.queryByText('We could not find your location')).toBeNull();
  });
});

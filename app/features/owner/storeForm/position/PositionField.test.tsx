import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../../../../../test/fakes/fakeServices';
import { pressControl } from '../../../../../test/interactions';
import { renderStoreForm, saveStoreForm } from '../../../../../test/storeForm';

const NO_POSITION = { lat: null, lng: null };
const HAMBURG = { lat: 53.55, lng: 9.99 };

describe('map pin', () => {
  it('cannot be confirmed before it is placed', async () => {
    await renderStoreForm(NO_POSITION);

    await pressControl('Set the location');

    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  it('is placed by a tap on the map', async () => {
    await renderStoreForm(NO_POSITION);
    await pressControl('Set the location');

    fireEvent.press(screen.getByTestId('map'), HAMBURG);
    await pressControl('Confirm location');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('is moved by a drag', async () => {
    await renderStoreForm();
    await pressControl('Change the location');

    fireEvent(screen.getByRole('button', { name: 'Store pin' }), 'dragEnd', HAMBURG);
    await pressControl('Confirm location');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it("is placed at the device's position", async () => {
    await renderStoreForm(NO_POSITION);
    await pressControl('Set the location');

    await pressControl('Use my location');
    await pressControl('Confirm location');

    expect(await saveStoreForm()).toMatchObject(DEVICE_POSITION);
  });

  it('is unchanged when the sheet closes without a confirmation', async () => {
    await renderStoreForm(HAMBURG);
    await pressControl('Change the location');

    await pressControl('Use my location');
    await pressControl('Close');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('explains a denied location inside the sheet', async () => {
    await renderStoreForm(NO_POSITION, { services: { permissions: createFakePermissions({ status: 'blocked' }) } });
    await pressControl('Set the location');

    await pressControl('Use my location');

    expect(screen.getByText(/Check that location is on and allowed/)).toBeOnTheScreen();
  });
});

describe('position without a map', () => {
  async function confirmCoordinates(text) {
    await renderStoreForm(NO_POSITION, { services: { MapView: null } });
    await pressControl('Location on the map');
    fireEvent.changeText(screen.getByLabelText('Coordinates'), text);
    await pressControl('Confirm location');
  }

  it('is set from pasted coordinates', async () => {
    await confirmCoordinates('53.55, 9.99');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('rejects text that is not a pair of coordinates', async () => {
    await confirmCoordinates('Hamburg');

    expect(screen.getByText(/Enter the latitude and then the longitude/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { pressButton, renderStoreForm, saveStoreForm } from '../../../../test/storeForm';

const NO_POSITION = { lat: null, lng: null };
const HAMBURG = { lat: 53.55, lng: 9.99 };

describe('map pin', () => {
  it('cannot be confirmed before it is placed', async () => {
    await renderStoreForm(NO_POSITION);

    await pressButton('Set the location');

    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  it('is placed by a tap on the map', async () => {
    await renderStoreForm(NO_POSITION);
    await pressButton('Set the location');

    fireEvent.press(screen.getByTestId('map'), HAMBURG);
    await pressButton('Confirm location');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('is moved by a drag', async () => {
    await renderStoreForm();
    await pressButton('Change the location');

    fireEvent(screen.getByRole('button', { name: 'Store pin' }), 'dragEnd', HAMBURG);
    await pressButton('Confirm location');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it("is placed at the device's position", async () => {
    await renderStoreForm(NO_POSITION);
    await pressButton('Set the location');

    await pressButton('Use my location');
    await pressButton('Confirm location');

    expect(await saveStoreForm()).toMatchObject(DEVICE_POSITION);
  });

  it('is unchanged when the sheet closes without a confirmation', async () => {
    await renderStoreForm(HAMBURG);
    await pressButton('Change the location');

    await pressButton('Use my location');
    await pressButton('Close');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('explains a denied location inside the sheet', async () => {
    await renderStoreForm(NO_POSITION, { services: { permissions: createFakePermissions({ status: 'blocked' }) } });
    await pressButton('Set the location');

    await pressButton('Use my location');

    expect(screen.getByText(/Check that location is on and allowed/)).toBeOnTheScreen();
  });
});

describe('position without a map', () => {
  async function confirmCoordinates(text) {
    await renderStoreForm(NO_POSITION, { services: { MapView: null } });
    await pressButton('Location on the map');
    fireEvent.changeText(screen.getByLabelText('Coordinates'), text);
    await pressButton('Confirm location');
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

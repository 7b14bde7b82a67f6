import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../../../../../test/fakes/fakeServices';
import { fillFields, pressControl } from '../../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../../test/mockApi';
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

  it('is placed by a pasted map link', async () => {
    const text = 'https://maps.apple.com/?ll=53.55,9.99';
    mockApi.onPost('/coordinates/parse', { coordinates: text }).reply(200, HAMBURG);
    await renderStoreForm(NO_POSITION);
    await pressControl('Set the location');

    await pressControl('Paste a map link or coordinates');
    await fillFields({ 'Map link or coordinates': text });
    await pressControl('Show on the map');
    await pressControl('Confirm location');

    expect(await saveStoreForm()).toEqual(HAMBURG);
  });

  it('clears the error of a phone number that lacked a country', async () => {
    const fieldErrors = [{ path: 'phone', code: 'phone_country_unknown' }];
    await renderStoreForm(NO_POSITION);
    mockApi.onPatch('/stores/store-1').reply(...createProblemReply(422, 'validation_failed', fieldErrors));
    await saveStoreForm();
    const errorText = screen.getByText(/Start with the country code/);

    await pressControl('Set the location');
    await pressControl('Use my location');
    await pressControl('Confirm location');

    expect(errorText).not.toBeOnTheScreen();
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

    expect(await saveStoreForm()).toEqual({});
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
    fireEvent.changeText(screen.getByLabelText('Map link or coordinates'), text);
    await pressControl('Confirm location');
  }

  it('is set from pasted coordinates', async () => {
    mockApi.onPost('/coordinates/parse', { coordinates: '53.55, 9.99' }).reply(200, HAMBURG);

    await confirmCoordinates('53.55, 9.99');

    expect(await saveStoreForm()).toMatchObject(HAMBURG);
  });

  it('rejects text that is not a pair of coordinates', async () => {
    mockApi.onPost('/coordinates/parse').reply(...createProblemReply(422, 'validation_failed'));

    await confirmCoordinates('Hamburg');

    expect(screen.getByText(/No location found/)).toBeOnTheScreen();
  });

  it('keeps the text and does not call it invalid while offline', async () => {
    mockApi.onPost('/coordinates/parse').networkError();

    await confirmCoordinates('53.55, 9.99');

    expect(screen.getByRole('alert')).toHaveTextContent(/connect/i);
    expect(screen.getByDisplayValue('53.55, 9.99')).toBeOnTheScreen();
  });
});

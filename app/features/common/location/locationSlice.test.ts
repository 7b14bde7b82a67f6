import { locationSlice, setDeviceLocation, setPickedOrigin } from './locationSlice';

const POSITION = { lat: 52.4839, lng: 13.4353 };
const PICKED_ORIGIN = { source: 'pickedCity', lat: 48.1374, lng: 11.5755 };

function reduceActions(actions, state = locationSlice.getInitialState()) {
  return actions.reduce(locationSlice.reducer, state);
}

function createLocatedAction() {
  return setDeviceLocation({ status: 'located', position: { ...POSITION } });
}

describe('locationSlice', () => {
  it('keeps the state when the same position is reported again', () => {
    const state = reduceActions([createLocatedAction(), setPickedOrigin(PICKED_ORIGIN)]);

    expect(reduceActions([createLocatedAction()], state)).toBe(state);
  });

  it('drops the picked origin when permission is granted after a denial', () => {
    const state = reduceActions([
      setDeviceLocation({ status: 'denied', position: null }),
      setPickedOrigin(PICKED_ORIGIN),
      createLocatedAction(),
    ]);

    expect(state.pickedOrigin).toBeNull();
  });
});

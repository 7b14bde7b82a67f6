import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { ColorSchemeContext } from '../../../ui/theme';
import { PIN_IMAGES } from './mapAppearance';
import { NativeMapView } from './NativeMapView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }));

const REGION = { lat: 52.5, lng: 13.4, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = { latitude: 48.1, longitude: 11.6, latitudeDelta: 0.3, longitudeDelta: 0.4 };
const PIN = { id: 'pin-1', kind: 'store', lat: 52.5, lng: 13.4, label: 'Jasmine House' };
const TOUCH_EVENT = { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } };

function createMap(props, colorScheme = 'light') {
  return (
    <ColorSchemeContext value={colorScheme}>
      <NativeMapView initialRegion={REGION} pins={[]} {...props} />
    </ColorSchemeContext>
  );
}

function getNativeMap() {
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  useIsFocused.mockReturnValue(true);
});

describe('markers', () => {
  it.each([
    ['store', { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -22 } }],
    ['landmark', { anchor: { x: 0.5, y: 0.5 }, centerOffset: { x: 0, y: 0 } }],
  ])('anchors a %s pin for both map providers', (kind, expected) => {
    render(createMap({ pins: [{ ...PIN, kind }] }));

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject(expected);
  });

  it('draws a circle around an approximate pin only', () => {
    render(createMap({ pins: [PIN, { ...PIN, id: 'pin-2', kind: 'serviceArea', lat: 52.6 }] }));

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: { latitude: 52.6 }, radius: 800 });
  });

  it.each(['store', 'landmark'])('draws a %s pin from the image prop on Android', kind => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(createMap({ pins: [{ ...PIN, kind }] }));

    expect(screen.UNSAFE_getByType(Marker).props.image).toBe(PIN_IMAGES[kind]);
  });

  it.each(['store', 'landmark'])('draws a %s pin as a child image on iOS', kind => {
    render(createMap({ pins: [{ ...PIN, kind }] }));

    expect(screen.UNSAFE_getByType(Image).props.source).toBe(PIN_IMAGES[kind]);
  });

  it('makes only a pin with onDragEnd draggable', () => {
    render(createMap({ pins: [PIN, { ...PIN, id: 'pin-2', onDragEnd: jest.fn() }] }));

    expect(screen.UNSAFE_getAllByType(Marker).map(marker => marker.props.draggable)).toEqual([false, true]);
  });

  it('reports the position at which a drag ends', () => {
    const onDragEnd = jest.fn();
    render(createMap({ pins: [{ ...PIN, onDragEnd }] }));

    fireEvent(screen.getByLabelText('Jasmine House'), 'dragEnd', TOUCH_EVENT);

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  it.each([
    [12, '12'],
    [1000, '999+'],
  ])('labels a cluster of %i stores "%s"', (count, expected) => {
    render(createMap({ clusters: [{ ...PIN, count, isCountExact: true }] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('adds a plus sign to a count that is not exact', () => {
    render(createMap({ clusters: [{ ...PIN, count: 20, isCountExact: false }] }));

    expect(screen.getByText('20+')).toBeOnTheScreen();
  });
});

describe('presses', () => {
  it('reports the position of a map press', () => {
    const onPress = jest.fn();
    render(createMap({ onPress }));

    fireEvent(getNativeMap(), 'press', TOUCH_EVENT);

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  it('ignores a marker press that bubbles to the map', () => {
    const onPress = jest.fn();
    render(createMap({ onPress }));

    fireEvent(getNativeMap(), 'press', { nativeEvent: { ...TOUCH_EVENT.nativeEvent, action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [350, 0],
    [1000, 1],
  ])('for a map press %i ms after a marker press, calls onPress %i times', (delayMs, expectedCallCount) => {
    const onPress = jest.fn();
    render(createMap({ onPress }));

    fireEvent(getNativeMap(), 'markerPress');
    jest.advanceTimersByTime(delayMs);
    fireEvent(getNativeMap(), 'press', TOUCH_EVENT);

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('passes touches through a static map', () => {
    render(createMap({ isStatic: true }));

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('region', () => {
  it('animates the native map', () => {
    const ref = createRef();
    const animateToRegion = jest.fn();
    render(createMap({ ref }), { createNodeMock: () => ({ animateToRegion }) });

    act(() => ref.current.animateToRegion({ lat: 48.1, lng: 11.6, latDelta: 0.3, lngDelta: 0.4 }));

    expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
  });

  it('reports a positive lngDelta across the antimeridian', () => {
    const onRegionChange = jest.fn();
    render(createMap({ onRegionChange }));

    fireEvent(getNativeMap(), 'regionChangeComplete', { ...NATIVE_REGION, longitude: 179.5, longitudeDelta: -358 });

    expect(onRegionChange).toHaveBeenCalledWith({ lat: 48.1, lng: 179.5, latDelta: 0.3, lngDelta: 2 });
  });

  it('keeps its region when the theme turns dark', () => {
    render(createMap());
    fireEvent(getNativeMap(), 'regionChangeComplete', NATIVE_REGION);

    screen.rerender(createMap({}, 'dark'));

    expect(getNativeMap().props).toMatchObject({ userInterfaceStyle: 'dark', initialRegion: NATIVE_REGION });
  });

  it('converts the radius of the circle to metres', () => {
    render(createMap({ circle: { center: REGION, radiusKm: 5 } }));

    expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(5000);
  });
});

describe('a screen without focus', () => {
  it.each([
    ['android', 0],
    ['ios', 1],
  ])('on %s holds %i native maps', (platform, expectedMapCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    useIsFocused.mockReturnValue(false);

    render(createMap());

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(expectedMapCount);
  });
});

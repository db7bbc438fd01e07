import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { MapHandle, MapViewProps } from '../../context/deviceViews';
import GoogleMapView from '../map/GoogleMapView';
import { MAP_STYLES } from '../map/mapStyles';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  // A resolved promise would update the state after a synchronous test has ended.
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockReturnValue(new Promise(() => {}));
});

const BOUNDS = { north: 49, south: 48, east: 4, west: 2 };
const REGION = {
  latitude: 48.5,
  longitude: 3,
  latitudeDelta: 1,
  longitudeDelta: 2,
};
const MARKER = {
  id: 'station',
  position: { lat: 48.5, lng: 3 },
  accessibilityLabel: 'Station',
  content: <Text>1,73 €</Text>,
  contentKey: 'default',
};
const PROPS: MapViewProps = {
  initialBounds: { north: 51, south: 41, east: 9, west: -5 },
  padding: { top: 50, bottom: 300 },
  colorScheme: 'light',
  markers: [MARKER],
};

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

function renderMap(props: Partial<MapViewProps> = {}) {
  const nativeMap = { animateToRegion: jest.fn() };
  render(<GoogleMapView {...PROPS} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  return nativeMap;
}

function finishLoading(): void {
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });
  fireEvent(getMap(), 'mapReady');
}

function blurScreen(): void {
  jest.mocked(useIsFocused).mockReturnValue(false);
  screen.rerender(<GoogleMapView {...PROPS} />);
}

test('unmounts a map whose screen is left before it is ready', () => {
  renderMap();
  blurScreen();
  expect(screen.toJSON()).toBeNull();
});

test('keeps a ready map when its screen is left', () => {
  renderMap();
  finishLoading();
  blurScreen();
  expect(getMarker()).toBeOnTheScreen();
});

test('uses Google Maps with the style of the colour scheme', () => {
  renderMap({ colorScheme: 'dark' });
  expect(getMap().props).toMatchObject({
    provider: 'google',
    customMapStyle: MAP_STYLES.dark,
  });
});

test('defers fitBounds until the map is ready', () => {
  const ref = createRef<MapHandle>();
  const { animateToRegion } = renderMap({ ref });
  act(() => ref.current?.fitBounds(BOUNDS));
  expect(animateToRegion).not.toHaveBeenCalled();
  finishLoading();
  expect(animateToRegion.mock.calls).toEqual([[REGION, 350]]);
});

test('repeats an unfinished move when the map is ready again', () => {
  const ref = createRef<MapHandle>();
  const { animateToRegion } = renderMap({ ref });
  finishLoading();
  act(() => ref.current?.fitBounds(BOUNDS));
  fireEvent(getMap(), 'mapReady');
  expect(animateToRegion).toHaveBeenLastCalledWith(REGION, 0);
});

test('does not repeat a finished move', () => {
  const { animateToRegion } = renderMap();
  finishLoading();
  fireEvent(getMap(), 'regionChangeComplete', REGION, {});
  fireEvent(getMap(), 'mapReady');
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'Station'],
  [false, undefined],
])(
  "with isScreenReaderEnabled %s, a marker's title is %s",
  async (isEnabled, expectedTitle) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(isEnabled);
    renderMap();
    await act(() => jest.runAllTimersAsync());
    expect(getMarker().props.title).toBe(expectedTitle);
  }
);

test('limits a padding that would cover the whole map', () => {
  renderMap({ padding: { top: 100, bottom: 750 } });
  finishLoading();
  expect(getMap().props.mapPadding).toMatchObject({ top: 100, bottom: 652 });
});

test('reports the bounds after a gesture', () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });
  fireEvent(getMap(), 'regionChangeComplete', REGION, { isGesture: true });
  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS, true);
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });
  finishLoading();
  fireEvent.press(getMarker());
  expect(onMarkerPress).toHaveBeenCalledWith('station');
});

test('tracks a marker only briefly after its content changes', () => {
  renderMap();
  finishLoading();
  act(() => jest.runAllTimers());
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
  screen.rerender(
    <GoogleMapView
      {...PROPS}
      markers={[{ ...MARKER, contentKey: 'selected' }]}
    />
  );
  expect(getMarker()).toHaveProp('tracksViewChanges', true);
});

test('draws later lines above earlier ones', () => {
  const lines = ['grey', 'blue'].map(color => ({
    id: color,
    color,
    width: 4,
    points: [MARKER.position],
  }));
  renderMap({ lines });
  finishLoading();
  expect(
    screen.UNSAFE_getAllByType(Polyline).map(line => line.props)
  ).toMatchObject([
    { strokeColor: 'grey', zIndex: 0 },
    { strokeColor: 'blue', zIndex: 1 },
  ]);
});

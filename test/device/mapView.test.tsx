import { nativeMap, resetNativeMocks } from './nativeMocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DeviceMapView } from '../../src/device/map/DeviceMapView';
import type { MapMarker, MapViewProps } from '../../src/shared/services/map';

const REGION = { lat: 1.3, lng: 103.8, latDelta: 0.02, lngDelta: 0.01 };
const NATIVE_REGION = {
  latitude: 1.3,
  longitude: 103.8,
  latitudeDelta: 0.02,
  longitudeDelta: 0.01,
};
const MOVED_REGION = { ...REGION, lat: 1.35 };
const MOVED_NATIVE_REGION = { ...NATIVE_REGION, latitude: 1.35 };

const onRegionChange = jest.fn();
const marker: MapMarker = {
  id: '01012',
  lat: 1.2968,
  lng: 103.8525,
  accessibilityLabel: 'Hotel Grand Pacific',
  content: <Text>Pin</Text>,
  onPress: jest.fn(),
};

function createView(props: Partial<MapViewProps> = {}) {
  return (
    <DeviceMapView
      region={REGION}
      markers={[marker]}
      themeName="dark"
      onRegionChange={onRegionChange}
      {...props}
    />
  );
}

function getMap() {
  return screen.getByTestId('native-map');
}

beforeEach(async () => {
  await resetNativeMocks();
  render(createView());
});

describe('region', () => {
  it('opens at the region prop', () => {
    expect(getMap()).toHaveProp('initialRegion', NATIVE_REGION);
  });

  it('reports the region after a drag', () => {
    fireEvent(getMap(), 'regionChangeComplete', MOVED_NATIVE_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(MOVED_REGION);
  });

  it('follows a change of the region prop', () => {
    fireEvent(getMap(), 'mapReady');

    screen.rerender(createView({ region: MOVED_REGION }));

    expect(nativeMap.animateToRegion.mock.calls).toEqual([[MOVED_NATIVE_REGION, 0]]);
  });

  it('defers a change of the region prop until the map is ready', () => {
    screen.rerender(createView({ region: MOVED_REGION }));
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');

    expect(nativeMap.animateToRegion).toHaveBeenCalledWith(MOVED_NATIVE_REGION, 0);
  });

  it('does not move when the region prop echoes a drag', () => {
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'regionChangeComplete', MOVED_NATIVE_REGION);

    screen.rerender(createView({ region: MOVED_REGION }));

    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  });

  it('returns to the initial region after a drag', () => {
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'regionChangeComplete', MOVED_NATIVE_REGION);
    screen.rerender(createView({ region: MOVED_REGION }));

    screen.rerender(createView({ region: REGION }));

    expect(nativeMap.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 0);
  });
});

describe('theme', () => {
  it.each(['dark', 'light'] as const)('uses the %s map style', (themeName) => {
    screen.rerender(createView({ themeName }));

    expect(getMap()).toHaveProp('userInterfaceStyle', themeName);
  });

  it('recreates the map at the current region when the theme changes', () => {
    screen.rerender(createView({ region: MOVED_REGION, themeName: 'light' }));

    expect(getMap()).toHaveProp('initialRegion', MOVED_NATIVE_REGION);
  });
});

describe('markers', () => {
  it('places a marker at its coordinates', () => {
    expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', {
      latitude: 1.2968,
      longitude: 103.8525,
    });
  });

  it('draws the content in a labelled button', () => {
    expect(screen.getByRole('button', { name: 'Hotel Grand Pacific' })).toHaveTextContent('Pin');
  });

  it('passes the label to TalkBack as the title', () => {
    const expectedTitle = Platform.select({ android: 'Hotel Grand Pacific' });

    expect(screen.getByTestId('native-marker').props.title).toBe(expectedTitle);
  });

  it('calls onPress for a pressed marker', () => {
    fireEvent.press(screen.getByTestId('native-marker'));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });
});

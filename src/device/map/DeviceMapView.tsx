import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { shallow } from 'zustand/shallow';
import type { MapRegion, MapViewProps } from '../../shared/services/map';
import { DeviceMapMarker } from './DeviceMapMarker';

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion(region: Region): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

function ThemedMapView({ region, markers, themeName, onRegionChange }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const displayedRegionRef = useRef(region);
  const [initialRegion] = useState(() => convertToNativeRegion(region));
  const [isReady, setIsReady] = useState(false);

  // MapView's own `region` prop would also apply each region that the map reported, which cancels
  // the rider's next drag. Android ignores `animateToRegion` until the map is ready.
  useEffect(() => {
    if (!isReady || shallow(region, displayedRegionRef.current)) return;
    displayedRegionRef.current = region;
    // Duration 0 respects reduced motion, and leaves no animation for a second tap to interrupt.
    mapRef.current?.animateToRegion(convertToNativeRegion(region), 0);
  }, [isReady, region]);

  function reportRegion(nativeRegion: Region): void {
    displayedRegionRef.current = convertFromNativeRegion(nativeRegion);
    onRegionChange(displayedRegionRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={themeName}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsUserLocation={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
    >
      {markers.map((marker) => (
        <DeviceMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

export function DeviceMapView(props: MapViewProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <ThemedMapView key={props.themeName} {...props} />;
}

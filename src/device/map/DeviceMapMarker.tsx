import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../shared/services/map';

/** For Google Maps. Apple Maps centres a custom marker by default. */
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function DeviceMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTRE_ANCHOR}
      // Android draws the content into a bitmap, so `title` is the only text that TalkBack gets.
      title={Platform.OS === 'android' ? marker.accessibilityLabel : undefined}
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        accessibilityLabel={marker.accessibilityLabel}
        accessibilityRole={marker.onPress ? 'button' : 'image'}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

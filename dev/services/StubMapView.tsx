import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { PALETTES } from '../../src/shared/config/theme';
import type { MapMarker, MapViewProps } from '../../src/shared/services/map';

/** Draws the app's markers at their true relative positions, over a pattern of streets. */
export function StubMapView({
  region,
  markers,
  themeName,
  onRegionChange,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const colors = PALETTES[themeName];
  const pixelsPerDegree = size.width / region.lngDelta;

  // A native map also fits the region to its own shape and reports the result.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0) return;
    setSize(layout);
    onRegionChange({ ...region, latDelta: (region.lngDelta * layout.height) / layout.width });
  }

  function getPosition(marker: MapMarker): { left: number; top: number } {
    return {
      left: size.width / 2 + (marker.lng - region.lng) * pixelsPerDegree,
      top: size.height / 2 - (marker.lat - region.lat) * pixelsPerDegree,
    };
  }

  return (
    <View testID="stub-map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="streets"
            width={150}
            height={110}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-48)"
          >
            <Path d="M0 30h150M40 0v110" stroke={colors.border} strokeWidth={9} />
            <Path d="M0 85h150M110 30v80" stroke={colors.border} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#streets)" />
      </Svg>
      {markers.map((marker) => (
        <View key={marker.id} style={[styles.anchor, getPosition(marker)]}>
          <Pressable
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 0,
    height: 0,
  },
});

import type { ComponentType, ReactElement } from 'react';
import type { ThemeName } from '../config/theme';
import type { Coordinates } from '../utils/geo';

/** The map's centre and its visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Drawn centred on the marker's coordinates. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  region: MapRegion;
  markers: readonly MapMarker[];
  themeName: ThemeName;
  /** Called when the rider finishes moving the map. */
  onRegionChange: (region: MapRegion) => void;
}

export interface MapService {
  /** False in an Android build without a Google Maps key, where mounting `View` would crash. */
  isAvailable: boolean;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
}

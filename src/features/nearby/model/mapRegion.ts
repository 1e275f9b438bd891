import type { MapRegion } from '../../../shared/services/map';
import type { Coordinates } from '../../../shared/utils/geo';

const SINGAPORE_CENTRE = { lat: 1.35, lng: 103.82 };

// Spans in degrees of longitude.
const ISLAND_SPAN = 0.44;
const NEIGHBOURHOOD_SPAN = 0.005;
const MIN_SPAN = 0.0006;

/** The rider's neighbourhood, or the whole island when their location is not known. */
export function getInitialRegion(riderLocation: Coordinates | null): MapRegion {
  const span = riderLocation ? NEIGHBOURHOOD_SPAN : ISLAND_SPAN;
  return { ...(riderLocation ?? SINGAPORE_CENTRE), latDelta: span, lngDelta: span };
}

/** Magnifies `region` by `factor` around `centre`, between street level and the whole island. */
export function zoomRegion(
  region: MapRegion,
  factor: number,
  centre: Coordinates = region,
): MapRegion {
  const lngDelta = Math.min(ISLAND_SPAN, Math.max(MIN_SPAN, region.lngDelta / factor));
  const latDelta = (region.latDelta * lngDelta) / region.lngDelta;
  return { lat: centre.lat, lng: centre.lng, latDelta, lngDelta };
}

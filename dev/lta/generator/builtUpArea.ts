import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';
import { interpolateValue } from './math';

/** The built-up part of the main island, as its latitude range at each longitude from the west. */
const OUTLINE = [
  { lng: 103.632, south: 1.315, north: 1.342 },
  { lng: 103.66, south: 1.305, north: 1.338 },
  { lng: 103.68, south: 1.308, north: 1.356 },
  { lng: 103.72, south: 1.31, north: 1.366 },
  { lng: 103.74, south: 1.308, north: 1.432 },
  { lng: 103.765, south: 1.294, north: 1.44 },
  { lng: 103.79, south: 1.274, north: 1.453 },
  { lng: 103.82, south: 1.264, north: 1.466 },
  { lng: 103.845, south: 1.269, north: 1.452 },
  { lng: 103.863, south: 1.271, north: 1.419 },
  { lng: 103.88, south: 1.294, north: 1.414 },
  { lng: 103.91, south: 1.3, north: 1.418 },
  { lng: 103.94, south: 1.309, north: 1.385 },
  { lng: 103.97, south: 1.317, north: 1.383 },
  { lng: 103.995, south: 1.322, north: 1.39 },
];

/** The central catchment and Paya Lebar Air Base. */
const ROADLESS_AREAS = [
  { lat: 1.404, lng: 103.795, radiusMetres: 1_900 },
  { lat: 1.373, lng: 103.801, radiusMetres: 2_500 },
  { lat: 1.348, lng: 103.816, radiusMetres: 1_500 },
  { lat: 1.36, lng: 103.911, radiusMetres: 1_200 },
];

function isWithinOutline({ lat, lng }: Coordinates): boolean {
  const eastIndex = OUTLINE.findIndex((range) => range.lng > lng);
  const west = OUTLINE[eastIndex - 1];
  const east = OUTLINE[eastIndex];
  if (!west || !east) return false;
  const fraction = (lng - west.lng) / (east.lng - west.lng);
  return (
    lat >= interpolateValue(west.south, east.south, fraction) &&
    lat <= interpolateValue(west.north, east.north, fraction)
  );
}

export function isBuiltUp(position: Coordinates): boolean {
  return (
    isWithinOutline(position) &&
    ROADLESS_AREAS.every((area) => getDistanceMetres(area, position) > area.radiusMetres)
  );
}

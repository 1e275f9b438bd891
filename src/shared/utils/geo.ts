export interface Coordinates {
  lat: number;
  lng: number;
}

/** Length of one degree of latitude, and of longitude at the equator. */
export const METRES_PER_DEGREE = 111_195;

/**
 * Straight-line distance on a flat projection. Singapore lies within 1.5° of the equator, where
 * this differs from the great-circle distance by less than 0.04%.
 */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) * METRES_PER_DEGREE;
}

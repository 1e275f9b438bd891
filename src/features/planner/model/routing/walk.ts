import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { Place } from '../planner';
import { getWalkSeconds, roundToLegMinutes } from './travelTimes';

export const MAX_WALK_METRES = 400;

/** A straight-line walk. Both measures are whole numbers, and 0 when the two ends coincide. */
export interface Walk<From extends Place = Place, To extends Place = Place> {
  from: From;
  to: To;
  distanceMetres: number;
  minutes: number;
}

export function createWalk<From extends Place, To extends Place>(
  from: From,
  to: To,
): Walk<From, To> {
  const distanceMetres = Math.round(getDistanceMetres(from, to));
  const minutes =
    distanceMetres === 0 ? 0 : roundToLegMinutes(getWalkSeconds(distanceMetres / 1000));
  return { from, to, distanceMetres, minutes };
}

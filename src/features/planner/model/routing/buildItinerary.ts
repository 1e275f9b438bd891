import type { Itinerary, Leg, RideLeg, WalkLeg } from '../planner';
import { getRideCalls, type Journey, type Ride } from './journey';
import { getTowardsName } from './rideDirection';
import type { Walk } from './walk';

function buildWalkLeg({ from, to, minutes, distanceMetres }: Walk): WalkLeg {
  return { mode: 'walk', fromName: from.name, toName: to.name, minutes, distanceMetres };
}

function buildRideLeg(ride: Ride): RideLeg {
  const { pattern, from, to, minutes, waitMinutes } = ride;
  const commonFields = {
    fromName: from.name,
    toName: to.name,
    minutes,
    waitMinutes,
    towardsName: getTowardsName(ride),
    stopNames: getRideCalls(ride).map((call) => call.node.name),
  };
  if (pattern.mode === 'mrt') {
    return { mode: 'mrt', serviceOrLine: pattern.serviceOrLine, ...commonFields };
  }
  return {
    mode: 'bus',
    serviceOrLine: pattern.serviceOrLine,
    fromStopCode: from.id,
    direction: pattern.direction,
    ...commonFields,
  };
}

export function buildItinerary({ walks, rides, totalMinutes }: Journey): Itinerary {
  const legs: Leg[] = [];
  walks.forEach((walk, walkIndex) => {
    if (walk.distanceMetres > 0) legs.push(buildWalkLeg(walk));
    const ride = rides[walkIndex];
    if (ride) legs.push(buildRideLeg(ride));
  });
  return { legs, totalMin: totalMinutes };
}

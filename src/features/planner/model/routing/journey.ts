import type { PlanRequest } from '../planner';
import type { Call, Pattern, TransitNode } from './transitGraph';
import { createWalk, type Walk } from './walk';

export interface Ride {
  pattern: Pattern;
  /** `from` is the node of `pattern.calls[boardingIndex]`. */
  from: TransitNode;
  boardingIndex: number;
  /** `to` is the node of `pattern.calls[alightingIndex]`. */
  to: TransitNode;
  alightingIndex: number;
  waitMinutes: number;
  minutes: number;
}

/** A path through the transit graph, from which an `Itinerary` is built. */
export interface Journey {
  rides: readonly Ride[];
  /** `walks[i]` leads to `rides[i]`, and one last walk leads to the destination. */
  walks: readonly Walk[];
  totalMinutes: number;
  walkMetres: number;
}

/** Connects `origin`, `rides` and `destination` with walks. */
export function createJourney(
  { origin, destination }: PlanRequest,
  rides: readonly Ride[],
): Journey {
  const walks = [origin, ...rides.map((ride) => ride.to)].map((from, rideIndex) =>
    createWalk(from, rides[rideIndex]?.from ?? destination),
  );
  const walkMinutes = walks.reduce((sum, walk) => sum + walk.minutes, 0);
  const rideMinutes = rides.reduce((sum, ride) => sum + ride.waitMinutes + ride.minutes, 0);
  const walkMetres = walks.reduce((sum, walk) => sum + walk.distanceMetres, 0);
  return { rides, walks, totalMinutes: walkMinutes + rideMinutes, walkMetres };
}

/** Each call after boarding, ending with the alighting call. */
export function getRideCalls({ pattern, boardingIndex, alightingIndex }: Ride): Call[] {
  return pattern.calls.slice(boardingIndex + 1, alightingIndex + 1);
}

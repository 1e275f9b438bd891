import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { Place } from '../planner';
import type { TransitGraph, TransitNode } from './transitGraph';
import { MIN_BUS_MINUTES_PER_KM, MIN_MRT_MINUTES_PER_KM, TRANSFER_MINUTES } from './travelTimes';
import { MAX_WALK_METRES } from './walk';

/** A lower bound on the minutes from `node` to the destination, without the first ride's wait. */
export type RemainingTimeBound = (node: TransitNode) => number;

/**
 * Assumes straight lines and no stops. The MRT comes no closer than the station nearest to
 * `destination`: the egress from there is at bus speed at best, and needs a transfer if it is too
 * long to walk.
 */
export function createRemainingTimeBound(
  { nodeCount, stationNodes }: TransitGraph,
  destination: Place,
): RemainingTimeBound {
  const egressMetres = Math.min(
    ...stationNodes.map((node) => getDistanceMetres(node, destination)),
  );
  const egressWaitMinutes = egressMetres > MAX_WALK_METRES ? TRANSFER_MINUTES : 0;
  const egressKm = egressMetres / 1000;
  const egressMinutes = egressWaitMinutes + egressKm * MIN_BUS_MINUTES_PER_KM;

  function computeMinutes(node: TransitNode): number {
    const distanceKm = getDistanceMetres(node, destination) / 1000;
    const busOnlyMinutes = distanceKm * MIN_BUS_MINUTES_PER_KM;
    const mrtMinutes = Math.max(0, distanceKm - egressKm) * MIN_MRT_MINUTES_PER_KM;
    return Math.min(busOnlyMinutes, mrtMinutes + egressMinutes);
  }

  const minutesByNodeIndex = new Array<number | undefined>(nodeCount);
  return (node) => (minutesByNodeIndex[node.index] ??= computeMinutes(node));
}

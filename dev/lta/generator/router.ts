import type { BusStop } from '../../../src/entities/stop/model/busStop';
import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';
import { createPathFinder } from './pathFinder';
import type { RoadEdge } from './roadStops';

const SERVED_EDGE_COST_FACTOR = 1.2;
const U_TURN_COST_FACTOR = 8;
/** A path between closer positions has no intermediate stops. */
const MIN_PATH_SPAN_METRES = 500;

/** The stops along a stretch of road, in the travel order of each direction. */
export interface StopSequence {
  outbound: BusStop[];
  inbound: BusStop[];
}

/** Allocates roads to services. It prefers unserved edges, which spreads the services out. */
export interface Router {
  isServed: (edge: RoadEdge) => boolean;
  allocatePath: (origin: Coordinates, destination: Coordinates) => StopSequence;
  allocateLoop: (origin: Coordinates, viaEdge: RoadEdge) => StopSequence;
}

export function createRouter(edges: readonly RoadEdge[]): Router {
  const findPath = createPathFinder(edges);
  const servedStops = new Set<BusStop>();

  function isServed(edge: RoadEdge): boolean {
    return edge.stops.every((stop) => servedStops.has(stop));
  }

  function getCostFactor(edge: RoadEdge, loopEdges: readonly RoadEdge[] = []): number {
    const isUTurn = loopEdges.some(({ from, to }) => from === edge.to && to === edge.from);
    if (isUTurn) return U_TURN_COST_FACTOR;
    return isServed(edge) ? SERVED_EDGE_COST_FACTOR : 1;
  }

  function allocateStops(path: readonly RoadEdge[]): StopSequence {
    const outbound = path.flatMap((edge) => edge.stops);
    const inbound = path.flatMap((edge) => edge.oppositeStops).reverse();
    for (const stop of [...outbound, ...inbound]) servedStops.add(stop);
    return { outbound, inbound };
  }

  return {
    isServed,
    allocatePath: (origin, destination) => {
      const isAdjacent = getDistanceMetres(origin, destination) < MIN_PATH_SPAN_METRES;
      return allocateStops(isAdjacent ? [] : findPath(origin, destination, getCostFactor));
    },
    allocateLoop: (origin, viaEdge) => {
      const approachPath = findPath(origin, viaEdge.from, (edge) => getCostFactor(edge, [viaEdge]));
      const outwardPath = [...approachPath, viaEdge];
      const returnPath = findPath(viaEdge.to, origin, (edge) => getCostFactor(edge, outwardPath));
      return allocateStops([...outwardPath, ...returnPath]);
    },
  };
}

import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';
import { findMinimum, findNearest } from './math';
import type { RoadEdge } from './roadStops';

/**
 * The cheapest path between the junctions nearest to `origin` and `destination`. An edge costs its
 * length times `getCostFactor`, which must be at least 1.
 */
export type PathFinder = (
  origin: Coordinates,
  destination: Coordinates,
  getCostFactor: (edge: RoadEdge) => number,
) => RoadEdge[];

interface SearchState {
  junction: Coordinates;
  path: RoadEdge[];
  cost: number;
  estimatedTotalCost: number;
}

/** A* search over `edges`. */
export function createPathFinder(edges: readonly RoadEdge[]): PathFinder {
  const junctions = [...new Set(edges.map((edge) => edge.from))];
  const edgesByJunction = new Map(
    junctions.map((junction) => [junction, edges.filter((edge) => edge.from === junction)]),
  );

  return (origin, destination, getCostFactor) => {
    const target = findNearest(junctions, destination);
    const visitedJunctions = new Set<Coordinates>();
    let frontier: SearchState[] = [
      { junction: findNearest(junctions, origin), path: [], cost: 0, estimatedTotalCost: 0 },
    ];
    while (frontier.length > 0) {
      const current = findMinimum(frontier, (state) => state.estimatedTotalCost);
      if (current.junction === target) return current.path;
      visitedJunctions.add(current.junction);
      frontier = frontier.filter((state) => state.junction !== current.junction);
      for (const edge of edgesByJunction.get(current.junction) ?? []) {
        if (visitedJunctions.has(edge.to)) continue;
        const cost = current.cost + getDistanceMetres(edge.from, edge.to) * getCostFactor(edge);
        const estimatedTotalCost = cost + getDistanceMetres(edge.to, target);
        const path = [...current.path, edge];
        frontier.push({ junction: edge.to, path, cost, estimatedTotalCost });
      }
    }
    throw new Error(`No road joins ${origin.lat},${origin.lng} to ${target.lat},${target.lng}`);
  };
}

import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { PlanRequest } from '../planner';
import { buildSearchLayers } from './buildSearchLayers';
import { createJourney, type Journey } from './journey';
import type { Label } from './labelStore';
import { scanPattern, type ScanContext } from './scanPattern';
import { relaxTransfers, type SearchLayer } from './searchLayer';
import { getMaxMinutesWithExtraRide } from './selectJourneys';
import { createOperatingCheck } from './serviceHours';
import type { Pattern, TransitGraph } from './transitGraph';
import { getMinTravelMinutes, TRANSFER_MINUTES } from './travelTimes';
import { createWalk } from './walk';

type RoundContext = Omit<ScanContext, 'boardingLabels' | 'nextLayer'>;

/** Extends each new path of `layer` by one ride, and returns the labels near the destination. */
function scanLayer(layer: SearchLayer, roundContext: RoundContext, nodeCount: number): Label[] {
  if (!layer.boardingStore.hasImprovedLabels()) return [];

  const boardingLabels = new Array<Label | undefined>(nodeCount);
  const reachedPatterns = new Set<Pattern>();
  for (const label of layer.boardingStore.takeImprovedLabels()) {
    boardingLabels[label.node.index] = label;
    for (const pattern of label.node.patterns) reachedPatterns.add(pattern);
  }

  return layer.transitions.flatMap(({ patterns, nextLayer }) => {
    const context: ScanContext = { ...roundContext, boardingLabels, nextLayer };
    return patterns
      .filter((pattern) => reachedPatterns.has(pattern))
      .flatMap((pattern) => scanPattern(pattern, context));
  });
}

/**
 * A round-based search (RAPTOR without timetables), in which round n finds the journeys of n
 * rides. Returns the best journey among many slower ones, for `selectJourneys` to choose from.
 */
export function findJourneys(graph: TransitGraph, request: PlanRequest): Journey[] {
  const isOperatingAfter = createOperatingCheck(request.departureMs);
  const destinationFlags = new Uint8Array(graph.nodeCount);
  for (const node of graph.findNodesNear(request.destination)) destinationFlags[node.index] = 1;

  const layers = buildSearchLayers(graph, destinationFlags);
  for (const node of graph.findNodesNear(request.origin)) {
    const { minutes, distanceMetres } = createWalk(request.origin, node);
    layers[0].boardingStore.setLabel({ node, minutes, walkMetres: distanceMetres, rides: [] });
  }

  const journeys: Journey[] = [];
  // The first round is unbounded, so it finds the best direct bus however slow that is.
  let maxMinutes = Infinity;
  let waitMinutes = 0;
  const canArriveInTime = ({ node, minutes }: Label): boolean => {
    const distanceKm = getDistanceMetres(node, request.destination) / 1000;
    return minutes + TRANSFER_MINUTES + getMinTravelMinutes(distanceKm) <= maxMinutes;
  };

  while (layers.some((layer) => layer.boardingStore.hasImprovedLabels())) {
    const roundContext = { destinationFlags, isOperatingAfter, waitMinutes, maxMinutes };
    const labels = layers.flatMap((layer) => scanLayer(layer, roundContext, graph.nodeCount));
    journeys.push(...labels.map((label) => createJourney(request, label.rides)));

    maxMinutes = getMaxMinutesWithExtraRide(journeys);
    waitMinutes = TRANSFER_MINUTES;
    for (const layer of layers) relaxTransfers(layer, canArriveInTime);
  }
  return journeys;
}

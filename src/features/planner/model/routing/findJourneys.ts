import type { PlanRequest } from '../planner';
import { buildSearchLayers } from './buildSearchLayers';
import { createJourney, type Journey } from './journey';
import { indexLabelsByNode, type Label } from './labelStore';
import { scanPattern, type ScanContext } from './scanPattern';
import { relaxTransfers, type SearchLayer } from './searchLayer';
import { getMaxAlternativeMinutes } from './selectJourneys';
import { createOperatingCheck } from './serviceHours';
import type { TransitGraph } from './transitGraph';
import { TRANSFER_MINUTES } from './travelTimes';
import { createWalk } from './walk';

type RoundContext = Omit<ScanContext, 'boardingLabels' | 'nextLayer'>;

/** Extends each new path of `layer` by one ride, and returns the labels near the destination. */
function scanLayer(layer: SearchLayer, roundContext: RoundContext, nodeCount: number): Label[] {
  if (!layer.boardingStore.hasImprovedLabels()) return [];
  const boardingLabels = indexLabelsByNode(layer.boardingStore.takeImprovedLabels(), nodeCount);
  return layer.transitions.flatMap(({ patterns, nextLayer }) => {
    const context: ScanContext = { ...roundContext, boardingLabels, nextLayer };
    return patterns.flatMap((pattern) => scanPattern(pattern, context));
  });
}

/**
 * A round-based search (RAPTOR without timetables), in which round n finds the journeys of n
 * rides. Returns the fastest journey for each number of rides, among many slower alternatives.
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
  while (layers.some((layer) => layer.boardingStore.hasImprovedLabels())) {
    const roundContext = { destinationFlags, isOperatingAfter, waitMinutes, maxMinutes };
    const labels = layers.flatMap((layer) => scanLayer(layer, roundContext, graph.nodeCount));
    journeys.push(...labels.map((label) => createJourney(request, label.rides)));

    maxMinutes = getMaxAlternativeMinutes(journeys);
    waitMinutes = TRANSFER_MINUTES;
    for (const layer of layers) relaxTransfers(layer, maxMinutes);
  }
  return journeys;
}

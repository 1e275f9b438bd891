import type { PlanRequest } from '../planner';
import { buildSearchLayers } from './buildSearchLayers';
import { createJourney, type Journey } from './journey';
import { createRemainingTimeBound } from './remainingTime';
import { relaxTransfers, type SearchLayer } from './searchLayer';
import {
  createTransferCheck,
  scanFinalRides,
  scanNonFinalRides,
  type Frontier,
} from './searchRound';
import { getMaxTotalMinutes } from './selectJourneys';
import { createOperatingCheck } from './serviceHours';
import type { TransitGraph } from './transitGraph';
import { TRANSFER_MINUTES } from './travelTimes';
import { createWalk, type Walk } from './walk';

function takeFrontiers(layers: readonly SearchLayer[]): Frontier[] {
  return layers
    .map((layer) => ({ layer, labels: layer.boardingStore.takeImprovedLabels() }))
    .filter(({ labels }) => labels.length > 0);
}

/**
 * A round-based search (RAPTOR without timetables), in which round n finds the journeys of n
 * rides. Returns the best journey and many slower ones, for `selectJourneys` to choose from.
 */
export function findJourneys(graph: TransitGraph, request: PlanRequest): Journey[] {
  const { origin, destination, departureMs } = request;
  const isOperatingAfter = createOperatingCheck(departureMs);
  const getMinRemainingMinutes = createRemainingTimeBound(graph, destination);

  const destinationNodes = graph.findNodesNear(destination);
  const walksToDestination = new Array<Walk[] | undefined>(graph.nodeCount);
  for (const node of destinationNodes) {
    walksToDestination[node.index] = [createWalk(node, destination)];
  }

  const layers = buildSearchLayers(graph, destinationNodes);
  for (const node of graph.findNodesNear(origin)) {
    const { minutes, distanceMetres } = createWalk(origin, node);
    layers[0].boardingStore.setLabel({ node, minutes, walkMetres: distanceMetres, rides: [] });
  }

  const journeys: Journey[] = [];
  let frontiers = takeFrontiers(layers);
  for (let rideCount = 1; frontiers.length > 0; rideCount += 1) {
    const context = { graph, isOperatingAfter, waitMinutes: rideCount > 1 ? TRANSFER_MINUTES : 0 };

    // Final rides come first: their few patterns set the time limit for scanning all the others.
    for (const frontier of frontiers) {
      const labels = scanFinalRides(frontier, walksToDestination, context);
      journeys.push(...labels.map((label) => createJourney(request, label.rides)));
    }

    const maxTotalMinutes = getMaxTotalMinutes(rideCount + 1, journeys);
    const hasTimeToTransfer = createTransferCheck(getMinRemainingMinutes, maxTotalMinutes);
    for (const frontier of frontiers) scanNonFinalRides(frontier, hasTimeToTransfer, context);

    for (const layer of layers) relaxTransfers(layer);
    frontiers = takeFrontiers(layers);
  }
  return journeys;
}

import { createSearchLayer, type SearchLayer, type Transition } from './searchLayer';
import { buildTransferTable } from './transferTable';
import type { BusPattern, TransitGraph, TransitNode } from './transitGraph';

interface DestinationBuses {
  patterns: BusPattern[];
  /** The nodes from which those patterns have yet to reach the destination. */
  boardingNodes: TransitNode[];
}

function findDestinationBuses(graph: TransitGraph, destinationFlags: Uint8Array): DestinationBuses {
  const buses: DestinationBuses = { patterns: [], boardingNodes: [] };
  for (const pattern of graph.busPatterns) {
    const lastIndex = pattern.calls.findLastIndex(({ node }) => destinationFlags[node.index] === 1);
    if (lastIndex === -1) continue;
    buses.patterns.push(pattern);
    buses.boardingNodes.push(...pattern.calls.slice(0, lastIndex).map((call) => call.node));
  }
  return buses;
}

/**
 * The sequences of rides that a journey may take, as a state machine whose initial layer comes
 * first: any number of MRT rides and at most two buses. Two buses may lead to the MRT, but a
 * second bus after an MRT ride is the last ride.
 */
export function buildSearchLayers(
  graph: TransitGraph,
  destinationFlags: Uint8Array,
): [SearchLayer, ...SearchLayer[]] {
  const { nodeCount, stationNodes, transfersToAnyNode, transfersToStations } = graph;
  const destinationBuses = findDestinationBuses(graph, destinationFlags);
  const transfersToStationsOrLastBus = buildTransferTable(
    [...stationNodes, ...destinationBuses.boardingNodes],
    nodeCount,
  );

  const noRide = createSearchLayer([], nodeCount);
  const mrtOnly = createSearchLayer(transfersToAnyNode, nodeCount);
  const oneBus = createSearchLayer(transfersToAnyNode, nodeCount);
  const oneBusAndMrt = createSearchLayer(transfersToStationsOrLastBus, nodeCount);
  const twoBusesFirst = createSearchLayer(transfersToStations, nodeCount);
  const finished = createSearchLayer([], nodeCount);

  const takeMrtTo = (nextLayer: SearchLayer): Transition => ({
    patterns: graph.railPatterns,
    nextLayer,
  });
  const takeBusTo = (nextLayer: SearchLayer, patterns = graph.busPatterns): Transition => ({
    patterns,
    nextLayer,
  });
  const takeLastBus = takeBusTo(finished, destinationBuses.patterns);
  const canArriveByMrt = stationNodes.some((node) => destinationFlags[node.index] === 1);

  noRide.transitions = [takeMrtTo(mrtOnly), takeBusTo(oneBus)];
  mrtOnly.transitions = [takeMrtTo(mrtOnly), takeBusTo(oneBusAndMrt)];
  oneBus.transitions = [
    takeMrtTo(oneBusAndMrt),
    canArriveByMrt ? takeBusTo(twoBusesFirst) : takeLastBus,
  ];
  oneBusAndMrt.transitions = [takeMrtTo(oneBusAndMrt), takeLastBus];
  twoBusesFirst.transitions = [takeMrtTo(twoBusesFirst)];

  return [noRide, mrtOnly, oneBus, oneBusAndMrt, twoBusesFirst, finished];
}

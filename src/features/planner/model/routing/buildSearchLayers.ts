import { createSearchLayer, type SearchLayer } from './searchLayer';
import { buildTransferTable } from './transferTable';
import type { Pattern, TransitGraph, TransitNode } from './transitGraph';

/** The nodes from which `pattern` has yet to call at one of `destinationNodes`. */
function findUpstreamNodes(
  pattern: Pattern,
  destinationNodes: readonly TransitNode[],
): TransitNode[] {
  const lastIndex = pattern.calls.findLastIndex((call) => destinationNodes.includes(call.node));
  return pattern.calls.slice(0, lastIndex).map((call) => call.node);
}

/**
 * The sequences of rides that a journey may take, as a state machine whose initial layer comes
 * first: any number of MRT rides and at most two buses. Two buses may lead to the MRT, but a
 * second bus after an MRT ride is the final ride.
 */
export function buildSearchLayers(
  graph: TransitGraph,
  destinationNodes: readonly TransitNode[],
): [SearchLayer, ...SearchLayer[]] {
  const { nodeCount, stationNodes, transfersToAnyNode, transfersToStations } = graph;
  const destinationPatterns = new Set(destinationNodes.flatMap((node) => node.patterns));
  const finalRailPatterns = graph.railPatterns.filter((pattern) =>
    destinationPatterns.has(pattern),
  );
  const finalBusPatterns = graph.busPatterns.filter((pattern) => destinationPatterns.has(pattern));
  const finalPatterns = [...finalRailPatterns, ...finalBusPatterns];
  const canArriveByMrt = finalRailPatterns.length > 0;

  const finalBusNodes = finalBusPatterns.flatMap((pattern) =>
    findUpstreamNodes(pattern, destinationNodes),
  );
  const transfersToStationsOrFinalBus = buildTransferTable(
    [...stationNodes, ...finalBusNodes],
    nodeCount,
  );
  const transfersAfterOneBus = canArriveByMrt ? transfersToAnyNode : transfersToStationsOrFinalBus;

  const noRide = createSearchLayer([], finalPatterns, nodeCount);
  const mrtOnly = createSearchLayer(transfersToAnyNode, finalPatterns, nodeCount);
  const oneBus = createSearchLayer(transfersAfterOneBus, finalPatterns, nodeCount);
  const oneBusAndMrt = createSearchLayer(transfersToStationsOrFinalBus, finalPatterns, nodeCount);
  const twoBusesFirst = createSearchLayer(transfersToStations, finalRailPatterns, nodeCount);

  noRide.transitions = { mrt: mrtOnly, bus: oneBus };
  mrtOnly.transitions = { mrt: mrtOnly, bus: oneBusAndMrt };
  oneBus.transitions = { mrt: oneBusAndMrt, bus: canArriveByMrt ? twoBusesFirst : null };
  oneBusAndMrt.transitions = { mrt: oneBusAndMrt, bus: null };
  twoBusesFirst.transitions = { mrt: twoBusesFirst, bus: null };

  return [noRide, mrtOnly, oneBus, oneBusAndMrt, twoBusesFirst];
}

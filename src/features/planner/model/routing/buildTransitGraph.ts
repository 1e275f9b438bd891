import type { NetworkData } from '../../../../entities/network/model/busNetwork';
import type { RailLine } from '../../../../entities/rail/model/railLines';
import { getStationLabel } from '../../../../entities/rail/model/railStations';
import { createSpatialIndex } from '../../../../shared/utils/spatialIndex';
import { buildBusPattern, buildRailPatterns } from './patterns';
import { buildTransferTable } from './transferTable';
import type { NodeLookup, TransitGraph, TransitNode } from './transitGraph';
import { createWalk, MAX_WALK_METRES } from './walk';

/** A node for each bus stop, then for each station. */
function createNodes(stops: NetworkData['stops'], railLines: readonly RailLine[]): TransitNode[] {
  const railRoutes = railLines.flatMap((line) => line.routes);
  const stations = [...new Set(railRoutes.flatMap((route) => route.stations))];
  return [
    ...stops.map((stop) => ({ id: stop.code, name: stop.description, position: stop })),
    ...stations.map((station) => ({
      id: station.name,
      name: getStationLabel(station),
      position: station,
    })),
  ].map(({ id, name, position: { lat, lng } }, index) => ({
    index,
    id,
    name,
    lat,
    lng,
    patterns: [],
    incomingTransfers: [],
  }));
}

function createNodeLookup(nodes: readonly TransitNode[]): NodeLookup {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  return (id) => {
    const node = nodesById.get(id);
    if (!node) throw new RangeError(`No bus stop or station has the id "${id}"`);
    return node;
  };
}

export function buildTransitGraph(
  { stops, routes }: NetworkData,
  railLines: readonly RailLine[],
): TransitGraph {
  const nodes = createNodes(stops, railLines);
  const stationNodes = nodes.slice(stops.length);
  const getNode = createNodeLookup(nodes);
  const spatialIndex = createSpatialIndex(nodes);
  const findNodesNear: TransitGraph['findNodesNear'] = (place) =>
    spatialIndex.findWithin(place, MAX_WALK_METRES).map(({ item }) => item);

  for (const node of nodes) {
    node.incomingTransfers = findNodesNear(node).map((from) => createWalk(from, node));
  }

  const busPatterns = routes.map((route) => buildBusPattern(route, getNode));
  const railPatterns = railLines.flatMap((line) => buildRailPatterns(line, getNode));
  for (const pattern of [...busPatterns, ...railPatterns]) {
    for (const { node } of pattern.calls) node.patterns.push(pattern);
  }

  return {
    nodeCount: nodes.length,
    stationNodes,
    busPatterns,
    railPatterns,
    transfersToAnyNode: buildTransferTable(nodes, nodes.length),
    transfersToStations: buildTransferTable(stationNodes, nodes.length),
    findNodesNear,
  };
}

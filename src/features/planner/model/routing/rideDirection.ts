import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { Ride } from './journey';
import type { TransitNode } from './transitGraph';

const MAX_BERTH_GAP_METRES = 200;

function getNodeAt(nodes: readonly TransitNode[], callIndex: number): TransitNode {
  const node = nodes.at(callIndex);
  if (!node) throw new RangeError(`callIndex ${callIndex} is outside ${nodes.length} calls`);
  return node;
}

/** The berths of one interchange share a name, but may have different stop codes. */
function isSameStop(first: TransitNode, second: TransitNode): boolean {
  return first.name === second.name && getDistanceMetres(first, second) <= MAX_BERTH_GAP_METRES;
}

/** The farthest call before the bus returns to the stop at `startIndex`; null if it never does. */
function findTurningIndex(nodes: readonly TransitNode[], startIndex: number): number | null {
  const startNode = getNodeAt(nodes, startIndex);
  const returnIndex = nodes.findIndex(
    (node, callIndex) => callIndex > startIndex + 1 && isSameStop(node, startNode),
  );
  if (returnIndex === -1) return null;
  const distancesMetres = nodes
    .slice(startIndex, returnIndex)
    .map((node) => getDistanceMetres(startNode, node));
  return startIndex + distancesMetres.indexOf(Math.max(...distancesMetres));
}

/**
 * The terminus does not tell two calls at one stop apart, nor the two halves of a loop service.
 * So a bus heads for the turning point of such a loop until it has reached it.
 */
function getBusDirection(nodes: readonly TransitNode[], boardingIndex: number): TransitNode {
  const turningIndex = findTurningIndex(nodes, boardingIndex) ?? findTurningIndex(nodes, 0);
  const isOutbound = turningIndex !== null && boardingIndex < turningIndex;
  return getNodeAt(nodes, isOutbound ? turningIndex : -1);
}

/** A circular MRT route has no terminus, so its direction is the next station. */
export function getTowardsName({ pattern, boardingIndex }: Ride): string {
  const nodes = pattern.calls.map((call) => call.node);
  if (pattern.mode === 'bus') return getBusDirection(nodes, boardingIndex).name;
  return getNodeAt(nodes, pattern.isCircular ? boardingIndex + 1 : -1).name;
}

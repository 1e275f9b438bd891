import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { Ride } from './journey';
import type { TransitNode } from './transitGraph';

/** A loop may end at another berth of its first interchange, which has its own stop code. */
const MAX_LOOP_GAP_METRES = 200;

function getNodeAt(nodes: readonly TransitNode[], callIndex: number): TransitNode {
  const node = nodes.at(callIndex);
  if (!node) throw new RangeError(`callIndex ${callIndex} is outside ${nodes.length} calls`);
  return node;
}

/** The index of the node farthest from the first. */
function findTurningIndex(loopNodes: readonly TransitNode[]): number {
  const firstNode = getNodeAt(loopNodes, 0);
  const distancesMetres = loopNodes.map((node) => getDistanceMetres(firstNode, node));
  return distancesMetres.indexOf(Math.max(...distancesMetres));
}

/**
 * The terminus does not tell a loop's two halves apart, nor two calls at one stop. So a bus heads
 * for the turning point of such a loop until it has passed it.
 */
function getBusDirection(nodes: readonly TransitNode[], boardingIndex: number): TransitNode {
  const returnIndex = nodes.indexOf(getNodeAt(nodes, boardingIndex), boardingIndex + 1);
  if (returnIndex !== -1) {
    const loopNodes = nodes.slice(boardingIndex, returnIndex);
    return getNodeAt(loopNodes, findTurningIndex(loopNodes));
  }

  const terminus = getNodeAt(nodes, -1);
  const isLoop = getDistanceMetres(getNodeAt(nodes, 0), terminus) <= MAX_LOOP_GAP_METRES;
  const turningIndex = findTurningIndex(nodes);
  return isLoop && boardingIndex < turningIndex ? getNodeAt(nodes, turningIndex) : terminus;
}

/** The direction for a rider to ask for. A circular line has no terminus, so it is the next station. */
export function getTowardsName({ pattern, boardingIndex }: Ride): string {
  const nodes = pattern.calls.map((call) => call.node);
  if (pattern.mode === 'bus') return getBusDirection(nodes, boardingIndex).name;
  return getNodeAt(nodes, pattern.isCircular ? boardingIndex + 1 : -1).name;
}

import { findTurningPointName } from '../../../../entities/route/model/turningPoint';
import type { Ride } from './journey';
import type { TransitNode } from './transitGraph';

function getNodeAt(nodes: readonly TransitNode[], callIndex: number): TransitNode {
  const node = nodes.at(callIndex);
  if (!node) throw new RangeError(`callIndex ${callIndex} is outside ${nodes.length} calls`);
  return node;
}

/** A circular MRT route has no terminus, so its direction is the next station. */
export function getTowardsName({ pattern, boardingIndex }: Ride): string {
  const nodes = pattern.calls.map((call) => call.node);
  if (pattern.mode === 'bus') {
    return findTurningPointName(nodes, boardingIndex) ?? getNodeAt(nodes, -1).name;
  }
  return getNodeAt(nodes, pattern.isCircular ? boardingIndex + 1 : -1).name;
}

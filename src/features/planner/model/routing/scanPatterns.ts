import { secondsInMinute } from 'date-fns/constants';
import type { Ride } from './journey';
import type { Label } from './labelStore';
import type { OperatingCheck } from './serviceHours';
import type { Call, Pattern, TransitGraph, TransitNode } from './transitGraph';
import { roundToLegMinutes } from './travelTimes';
import type { Walk } from './walk';

/** The values that all scans of one round share. */
export interface ScanContext {
  graph: TransitGraph;
  waitMinutes: number;
  isOperatingAfter: OperatingCheck;
}

/** Decides where the rides of a scan may end, and receives their alighting labels. */
export interface ScanTarget {
  /** By node index: the walks that may follow the ride. No ride ends at a node without any. */
  onwardWalks: readonly (readonly Walk[] | undefined)[];
  /** Takes a label's fields, so that the scan allocates no label that would be rejected. */
  acceptsLabel: (node: TransitNode, minutes: number, walkMetres: number) => boolean;
  addLabel: (label: Label) => void;
}

interface Boarding {
  label: Label;
  callIndex: number;
  offsetSeconds: number;
  /** Time since departure, the wait included. */
  minutes: number;
}

function createAlightingLabel(
  pattern: Pattern,
  boarding: Boarding,
  alighting: { node: TransitNode; callIndex: number; minutes: number },
): Label {
  const { label } = boarding;
  const ride: Ride = {
    pattern,
    from: label.node,
    boardingIndex: boarding.callIndex,
    to: alighting.node,
    alightingIndex: alighting.callIndex,
    waitMinutes: boarding.minutes - label.minutes,
    minutes: alighting.minutes - boarding.minutes,
  };
  return {
    node: alighting.node,
    minutes: alighting.minutes,
    walkMetres: label.walkMetres,
    rides: [...label.rides, ride],
  };
}

/**
 * Finds the best ride to every call of `pattern` in one pass, by keeping the boarding that gives
 * the earliest arrivals.
 */
function scanPattern(
  pattern: Pattern,
  labelsByNodeIndex: readonly (Label | undefined)[],
  { onwardWalks, acceptsLabel, addLabel }: ScanTarget,
  { waitMinutes, isOperatingAfter }: ScanContext,
): void {
  const { calls } = pattern;
  let boarding: Boarding | null = null;
  // When the boarded vehicle was at offset 0. It makes boardings at different calls comparable.
  let vehicleStartSeconds = Infinity;

  // The search's innermost loop: indexing avoids a callback for each call.
  for (let callIndex = 0; callIndex < calls.length; callIndex += 1) {
    const { node, offsetSeconds, timetable } = calls[callIndex] as Call;
    if (boarding && onwardWalks[node.index]) {
      const minutes = boarding.minutes + roundToLegMinutes(offsetSeconds - boarding.offsetSeconds);
      if (acceptsLabel(node, minutes, boarding.label.walkMetres)) {
        addLabel(createAlightingLabel(pattern, boarding, { node, callIndex, minutes }));
      }
    }

    const label = labelsByNodeIndex[node.index];
    if (label) {
      const minutes = label.minutes + waitMinutes;
      const startSeconds = minutes * secondsInMinute - offsetSeconds;
      if (startSeconds < vehicleStartSeconds && isOperatingAfter(timetable, minutes)) {
        boarding = { label, callIndex, offsetSeconds, minutes };
        vehicleStartSeconds = startSeconds;
      }
    }
  }
}

/** Extends `boardingLabels` by one ride on each of `patterns`, and adds the results to `target`. */
export function scanPatterns(
  patterns: readonly Pattern[],
  boardingLabels: readonly Label[],
  target: ScanTarget,
  context: ScanContext,
): void {
  const labelsByNodeIndex = new Array<Label | undefined>(context.graph.nodeCount);
  for (const label of boardingLabels) labelsByNodeIndex[label.node.index] = label;
  for (const pattern of patterns) scanPattern(pattern, labelsByNodeIndex, target, context);
}

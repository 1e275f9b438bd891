import { secondsInMinute } from 'date-fns/constants';
import type { Ride } from './journey';
import type { Label } from './labelStore';
import type { SearchLayer } from './searchLayer';
import type { OperatingCheck } from './serviceHours';
import type { Call, Pattern, TransitNode } from './transitGraph';
import { roundToLegMinutes } from './travelTimes';

export interface ScanContext {
  /** By node index: the previous round's labels, from which the rider can board. */
  boardingLabels: readonly (Label | undefined)[];
  /** The layer that a path enters by taking this ride. */
  nextLayer: SearchLayer;
  /** By node index: 1 within walking distance of the destination, otherwise 0. */
  destinationFlags: Uint8Array;
  waitMinutes: number;
  /** A path that has taken this long is not extended. */
  maxMinutes: number;
  isOperatingAfter: OperatingCheck;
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
 * the earliest arrivals. Returns the labels within walking distance of the destination.
 */
export function scanPattern(pattern: Pattern, context: ScanContext): Label[] {
  const { calls } = pattern;
  const { boardingLabels, destinationFlags, waitMinutes, maxMinutes } = context;
  const { alightingStore, transfers } = context.nextLayer;
  const destinationLabels: Label[] = [];
  let boarding: Boarding | null = null;
  // When the boarded vehicle was at offset 0. It makes boardings at different calls comparable.
  let vehicleStartSeconds = Infinity;

  // The search's innermost loop: indexing avoids a callback for each call.
  for (let callIndex = 0; callIndex < calls.length; callIndex += 1) {
    const { node, offsetSeconds, timetable } = calls[callIndex] as Call;
    const isNearDestination = destinationFlags[node.index] === 1;
    if (boarding && (isNearDestination || transfers[node.index])) {
      const minutes = boarding.minutes + roundToLegMinutes(offsetSeconds - boarding.offsetSeconds);
      const isImprovement =
        minutes < maxMinutes &&
        alightingStore.isImprovement(node, minutes, boarding.label.walkMetres);
      if (isImprovement || isNearDestination) {
        const label = createAlightingLabel(pattern, boarding, { node, callIndex, minutes });
        if (isImprovement) alightingStore.setLabel(label);
        if (isNearDestination) destinationLabels.push(label);
      }
    }

    const label = boardingLabels[node.index];
    if (label) {
      const minutes = label.minutes + waitMinutes;
      const startSeconds = minutes * secondsInMinute - offsetSeconds;
      if (startSeconds < vehicleStartSeconds && context.isOperatingAfter(timetable, minutes)) {
        boarding = { label, callIndex, offsetSeconds, minutes };
        vehicleStartSeconds = startSeconds;
      }
    }
  }
  return destinationLabels;
}

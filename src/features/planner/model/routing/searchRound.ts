import type { Label } from './labelStore';
import type { RemainingTimeBound } from './remainingTime';
import { scanPatterns, type ScanContext, type ScanTarget } from './scanPatterns';
import type { SearchLayer } from './searchLayer';
import type { TransitNode } from './transitGraph';
import { TRANSFER_MINUTES } from './travelTimes';

/** The boarding labels of `layer` that the previous round improved. */
export interface Frontier {
  layer: SearchLayer;
  labels: readonly Label[];
}

/** Whether a path that is at `node` after `minutes` has time for another transfer. */
export type TransferCheck = (node: TransitNode, minutes: number) => boolean;

export function createTransferCheck(
  getMinRemainingMinutes: RemainingTimeBound,
  maxTotalMinutes: number,
): TransferCheck {
  return (node, minutes) =>
    minutes + TRANSFER_MINUTES + getMinRemainingMinutes(node) <= maxTotalMinutes;
}

/** Returns a label for every final ride, however slow, since each is a possible alternative. */
export function scanFinalRides(
  { layer, labels }: Frontier,
  walksToDestination: ScanTarget['onwardWalks'],
  context: ScanContext,
): Label[] {
  const finalLabels: Label[] = [];
  const target: ScanTarget = {
    onwardWalks: walksToDestination,
    acceptsLabel: () => true,
    addLabel: (label) => finalLabels.push(label),
  };
  scanPatterns(layer.finalPatterns, labels, target, context);
  return finalLabels;
}

function createLayerTarget(
  { transfers, alightingStore }: SearchLayer,
  hasTimeToTransfer: TransferCheck,
): ScanTarget {
  return {
    onwardWalks: transfers,
    acceptsLabel: (node, minutes, walkMetres) =>
      hasTimeToTransfer(node, minutes) && alightingStore.isImprovement(node, minutes, walkMetres),
    addLabel: alightingStore.setLabel,
  };
}

/** Stores the rides that another ride may follow, as alighting labels of the next layers. */
export function scanNonFinalRides(
  { layer, labels }: Frontier,
  hasTimeToTransfer: TransferCheck,
  context: ScanContext,
): void {
  const { railPatterns, busPatterns } = context.graph;
  if (layer.transitions.mrt) {
    const target = createLayerTarget(layer.transitions.mrt, hasTimeToTransfer);
    scanPatterns(railPatterns, labels, target, context);
  }
  if (layer.transitions.bus) {
    // Unlike an MRT ride, a bus ride never lowers the remaining time bound by more than its own
    // duration, so a path that fails the check at boarding would fail it at every later call.
    const viableLabels = labels.filter(({ node, minutes }) =>
      hasTimeToTransfer(node, minutes + context.waitMinutes),
    );
    const reachedPatterns = new Set(viableLabels.flatMap(({ node }) => node.patterns));
    const patterns = busPatterns.filter((pattern) => reachedPatterns.has(pattern));
    const target = createLayerTarget(layer.transitions.bus, hasTimeToTransfer);
    scanPatterns(patterns, viableLabels, target, context);
  }
}

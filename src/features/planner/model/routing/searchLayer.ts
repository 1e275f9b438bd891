import { createLabelStore, type LabelStore } from './labelStore';
import type { Pattern, TransferTable } from './transitGraph';

/**
 * The labels of all paths that may continue in the same ways. A path may not walk twice in a row,
 * so a label reached on foot must not replace one reached by a ride: each kind has its own store.
 */
export interface SearchLayer {
  alightingStore: LabelStore;
  boardingStore: LabelStore;
  /** The transfers to the nodes at which a path of this layer can board its next ride. */
  transfers: TransferTable;
  /** The patterns that a path of this layer may ride to the destination. */
  finalPatterns: readonly Pattern[];
  /** By mode: the layer that a non-final ride leads to, or null if no such ride is allowed. */
  transitions: Record<Pattern['mode'], SearchLayer | null>;
}

export function createSearchLayer(
  transfers: TransferTable,
  finalPatterns: readonly Pattern[],
  nodeCount: number,
): SearchLayer {
  return {
    alightingStore: createLabelStore(nodeCount),
    boardingStore: createLabelStore(nodeCount),
    transfers,
    finalPatterns,
    transitions: { mrt: null, bus: null },
  };
}

/** Extends each new alighting label of a layer by one walk, to the next round's boarding labels. */
export function relaxTransfers({ alightingStore, boardingStore, transfers }: SearchLayer): void {
  for (const label of alightingStore.takeImprovedLabels()) {
    for (const transfer of transfers[label.node.index] ?? []) {
      const minutes = label.minutes + transfer.minutes;
      const walkMetres = label.walkMetres + transfer.distanceMetres;
      if (boardingStore.isImprovement(transfer.to, minutes, walkMetres)) {
        boardingStore.setLabel({ node: transfer.to, minutes, walkMetres, rides: label.rides });
      }
    }
  }
}

import { createLabelStore, type Label, type LabelStore } from './labelStore';
import type { Pattern, TransferTable } from './transitGraph';

/** A ride on one of `patterns` takes a path into `nextLayer`. */
export interface Transition {
  patterns: readonly Pattern[];
  nextLayer: SearchLayer;
}

/**
 * The labels of all paths that may continue in the same ways. A path may not walk twice in a row,
 * so a label reached on foot must not replace one reached by a ride: each kind has its own store.
 */
export interface SearchLayer {
  alightingStore: LabelStore;
  boardingStore: LabelStore;
  transitions: readonly Transition[];
  /** The transfers to the nodes at which `transitions` can be boarded. */
  transfers: TransferTable;
}

export function createSearchLayer(transfers: TransferTable, nodeCount: number): SearchLayer {
  return {
    alightingStore: createLabelStore(nodeCount),
    boardingStore: createLabelStore(nodeCount),
    transitions: [],
    transfers,
  };
}

/** Extends each new alighting label of `layer` by one walk, to the next round's boarding labels. */
export function relaxTransfers(
  layer: SearchLayer,
  canArriveInTime: (label: Label) => boolean,
): void {
  const { alightingStore, boardingStore, transfers } = layer;
  for (const label of alightingStore.takeImprovedLabels().filter(canArriveInTime)) {
    for (const transfer of transfers[label.node.index] ?? []) {
      const minutes = label.minutes + transfer.minutes;
      const walkMetres = label.walkMetres + transfer.distanceMetres;
      if (boardingStore.isImprovement(transfer.to, minutes, walkMetres)) {
        boardingStore.setLabel({ node: transfer.to, minutes, walkMetres, rides: label.rides });
      }
    }
  }
}

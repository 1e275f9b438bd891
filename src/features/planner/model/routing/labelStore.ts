import type { Ride } from './journey';
import type { TransitNode } from './transitGraph';

/** One way to reach `node` from the origin. */
export interface Label {
  node: TransitNode;
  /** Time since departure. */
  minutes: number;
  /** Distance walked since departure. It breaks ties in `minutes`. */
  walkMetres: number;
  rides: readonly Ride[];
}

/** The best label found so far at each node. */
export interface LabelStore {
  /** Takes a label's fields, so that the search allocates no label that it would discard. */
  isImprovement: (node: TransitNode, minutes: number, walkMetres: number) => boolean;
  setLabel: (label: Label) => void;
  /** The label of each node that has improved since the previous call. */
  takeImprovedLabels: () => Label[];
}

export function createLabelStore(nodeCount: number): LabelStore {
  const bestLabels = new Array<Label | undefined>(nodeCount);
  const improvedLabels = new Map<number, Label>();

  return {
    isImprovement: (node, minutes, walkMetres) => {
      const best = bestLabels[node.index];
      if (!best) return true;
      return minutes === best.minutes ? walkMetres < best.walkMetres : minutes < best.minutes;
    },
    setLabel: (label) => {
      bestLabels[label.node.index] = label;
      improvedLabels.set(label.node.index, label);
    },
    takeImprovedLabels: () => {
      const labels = [...improvedLabels.values()];
      improvedLabels.clear();
      return labels;
    },
  };
}

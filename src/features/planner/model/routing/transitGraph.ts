import type { RailLineId } from '../../../../entities/rail/model/railLines';
import type { BusRoute } from '../../../../entities/route/model/busRoute';
import type { Timetable } from '../../../../entities/route/model/timetable';
import type { Place } from '../planner';
import type { Walk } from './walk';

/** A bus stop or an MRT station. */
export interface TransitNode extends Place {
  /** From 0 to `nodeCount` - 1. The search keeps its state in arrays with this index. */
  index: number;
  /** A bus stop's code, or a station's name. */
  id: string;
  /** The patterns that call here. */
  patterns: Pattern[];
  /** The walk to this node from each node within `MAX_WALK_METRES`, itself included. */
  incomingTransfers: readonly Transfer[];
}

export type Transfer = Walk<TransitNode, TransitNode>;

/** By the index of the node at which they start: the transfers to some set of nodes. */
export type TransferTable = readonly (readonly Transfer[] | undefined)[];

/** One halt of a pattern at a node. */
export interface Call {
  node: TransitNode;
  /** The ride between two calls of a pattern takes the difference of their offsets. */
  offsetSeconds: number;
  timetable: Timetable;
}

export interface BusPattern {
  mode: 'bus';
  serviceOrLine: string;
  direction: BusRoute['direction'];
  calls: readonly Call[];
}

export interface RailPattern {
  mode: 'mrt';
  serviceOrLine: RailLineId;
  calls: readonly Call[];
  isCircular: boolean;
}

/** The calls of one vehicle in travel order: one direction of a bus service or an MRT route. */
export type Pattern = BusPattern | RailPattern;

export type NodeLookup = (id: TransitNode['id']) => TransitNode;

/** The bus and MRT networks in the one form that the search reads. */
export interface TransitGraph {
  nodeCount: number;
  stationNodes: readonly TransitNode[];
  busPatterns: readonly BusPattern[];
  railPatterns: readonly RailPattern[];
  transfersToAnyNode: TransferTable;
  transfersToStations: TransferTable;
  /** The nodes within `MAX_WALK_METRES` of `place`. */
  findNodesNear: (place: Place) => TransitNode[];
}

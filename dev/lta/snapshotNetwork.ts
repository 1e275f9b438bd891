import { buildNetworkData } from '../../src/entities/network/model/buildNetworkData';
import { createBusNetwork, type BusNetwork } from '../../src/entities/network/model/busNetwork';
import { parseRouteRows, parseStopRows } from '../../src/entities/network/model/ltaRows';
import type { Snapshot } from './snapshot';

/** The network that the app builds when it downloads `snapshot`. */
export function createSnapshotNetwork({ stopRows, routeRows }: Snapshot): BusNetwork {
  return createBusNetwork(buildNetworkData(parseStopRows(stopRows), parseRouteRows(routeRows)));
}

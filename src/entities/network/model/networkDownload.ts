import type { LtaClient } from '../../../shared/api/ltaClient';
import { buildNetworkData } from './buildNetworkData';
import type { NetworkData } from './busNetwork';
import { createDatasetDownload } from './datasetDownload';
import { parseRouteRows, parseStopRows } from './ltaRows';

/** LTA sends no totals, so progress is measured against the usual size of both datasets. */
const TYPICAL_ROW_COUNT = 32_000;

export interface SyncProgress {
  phase: 'stops' | 'routes';
  /** From 0 to 99. */
  percent: number;
}

export interface NetworkDownload {
  startedAtMs: number;
  /** After a rejection, the next call continues from the failed page. */
  fetchNetwork: (onProgress: (progress: SyncProgress) => void) => Promise<NetworkData>;
}

function getPercent(rowCount: number): number {
  return Math.min(99, Math.floor((100 * rowCount) / TYPICAL_ROW_COUNT));
}

export function createNetworkDownload(client: LtaClient): NetworkDownload {
  const stopDownload = createDatasetDownload(client, 'BusStops', parseStopRows);
  const routeDownload = createDatasetDownload(client, 'BusRoutes', parseRouteRows);

  return {
    startedAtMs: Date.now(),
    async fetchNetwork(onProgress) {
      const stops = await stopDownload.fetchRows((rowCount) =>
        onProgress({ phase: 'stops', percent: getPercent(rowCount) }),
      );
      const routeRows = await routeDownload.fetchRows((rowCount) =>
        onProgress({ phase: 'routes', percent: getPercent(stops.length + rowCount) }),
      );
      return buildNetworkData(stops, routeRows);
    },
  };
}

import { loadSnapshot } from './loadSnapshot';
import { MOCK_LTA_PORT } from './mockConfig';
import { createMockLtaServer } from './mockServer';
import type { Snapshot } from './snapshot';

function exitWithError(message: string): never {
  console.error(`Mock LTA server: ${message}`);
  process.exit(1);
}

function loadSnapshotOrExit(directory: string | undefined): Snapshot {
  try {
    return loadSnapshot(directory);
  } catch (error) {
    exitWithError(
      `LTA_DATA_DIRECTORY (${directory}) must contain BusStops.json and BusRoutes.json. ${String(error)}`,
    );
  }
}

const environment: Partial<Record<string, string>> = process.env;
const host = environment.MOCK_LTA_HOST || '127.0.0.1';
const dataDirectory = environment.LTA_DATA_DIRECTORY;
const snapshot = loadSnapshotOrExit(dataDirectory);

createMockLtaServer(snapshot).listen(MOCK_LTA_PORT, host, (error) => {
  if (error) exitWithError(`cannot listen on port ${MOCK_LTA_PORT}. ${error.message}`);
  const url = `http://${host}:${MOCK_LTA_PORT}/ltaodataservice/`;
  const source = dataDirectory || 'the generated network';
  console.log(`Mock LTA server: ${url} serves ${snapshot.stopRows.length} stops from ${source}`);
});

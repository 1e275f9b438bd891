import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The concatenated `value` arrays of LTA's `BusStops` and `BusRoutes` datasets. */
export interface Snapshot {
  stopRows: readonly unknown[];
  routeRows: readonly unknown[];
}

function readRows(filePath: string): unknown[] {
  const rows: unknown = JSON.parse(readFileSync(filePath, 'utf8'));
  if (!Array.isArray(rows)) throw new Error(`${filePath} must contain a JSON array of rows`);
  return rows;
}

export function readSnapshot(directory: string): Snapshot {
  return {
    stopRows: readRows(join(directory, 'BusStops.json')),
    routeRows: readRows(join(directory, 'BusRoutes.json')),
  };
}

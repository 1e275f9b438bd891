import pRetry from 'p-retry';
import { z } from 'zod';
import type { LtaClient } from '../../../shared/api/ltaClient';
import { getLtaFailure } from '../../../shared/api/ltaError';

/** About ten times the 54 pages of `BusRoutes`. */
export const MAX_PAGE_COUNT = 600;
const PAGE_RETRY_COUNT = 2;

const pageSchema = z.object({ value: z.array(z.unknown()) });

/** The server answered, but what it sent cannot be the whole dataset. */
export class IncompleteDataError extends Error {}

export interface DatasetDownload<Row> {
  /** Resolves to every row. After a rejection, the next call continues from the failed page. */
  fetchRows: (onProgress: (receivedRowCount: number) => void) => Promise<Row[]>;
}

function isTransientFailure(error: unknown): boolean {
  const failure = getLtaFailure(error);
  return failure === 'timeout' || failure === 'unavailable';
}

/** Requests one page at a time, because parallel requests can exceed LTA's quota. */
export function createDatasetDownload<Row>(
  client: LtaClient,
  datasetName: 'BusStops' | 'BusRoutes',
  parseRows: (rawRows: readonly unknown[]) => Row[],
): DatasetDownload<Row> {
  const pages: Row[][] = [];
  let receivedRowCount = 0;

  return {
    async fetchRows(onProgress) {
      while (pages.length < MAX_PAGE_COUNT) {
        onProgress(receivedRowCount);
        const { value: rawRows } = await pRetry(
          () => client.fetchJson(datasetName, { $skip: receivedRowCount }, pageSchema),
          { retries: PAGE_RETRY_COUNT, shouldRetry: ({ error }) => isTransientFailure(error) },
        );
        // LTA may change its page size, so only an empty page marks the end.
        if (rawRows.length === 0) return pages.flat();
        pages.push(parseRows(rawRows));
        receivedRowCount += rawRows.length;
      }
      throw new IncompleteDataError(`${datasetName} did not end within ${MAX_PAGE_COUNT} pages`);
    },
  };
}

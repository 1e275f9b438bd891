import { includesService } from '../../route/model/serviceNumber';
import type { ArrivalRow } from './arrivalRows';

const SOONEST_ROW_COUNT = 3;

export function sortPinnedFirst(
  rows: readonly ArrivalRow[],
  pinnedServices: readonly string[],
): ArrivalRow[] {
  const isPinned = (row: ArrivalRow): boolean => includesService(pinnedServices, row.serviceNo);
  return [...rows.filter(isPinned), ...rows.filter((row) => !isPinned(row))];
}

function getNextArrivalMs(row: ArrivalRow): number {
  return row.buses[0]?.arrivalMs ?? Infinity;
}

/** The rows of the pinned services or, when there are none, the three rows that are due soonest. */
export function selectFeaturedRows(
  rows: readonly ArrivalRow[],
  pinnedServices: readonly string[],
): ArrivalRow[] {
  const pinnedRows = rows.filter((row) => includesService(pinnedServices, row.serviceNo));
  if (pinnedRows.length > 0) return pinnedRows;
  return rows
    .filter((row) => row.buses.length > 0)
    .sort((first, second) => getNextArrivalMs(first) - getNextArrivalMs(second))
    .slice(0, SOONEST_ROW_COUNT);
}

import type { BusRoute } from '../../route/model/busRoute';
import { includesService } from '../../route/model/serviceNumber';
import type { ArrivalRow } from './arrivalRows';

const SOONEST_ROW_COUNT = 3;

/** The buses that the rider is waiting for: a stop's pinned services, or the bus of a plan. */
export interface RiderServices {
  serviceNumbers: readonly string[];
  /** A plan names one direction. A pin covers both. */
  direction?: BusRoute['direction'];
}

export function isRiderRow(row: ArrivalRow, { serviceNumbers, direction }: RiderServices): boolean {
  const isSameDirection = direction === undefined || direction === row.route?.direction;
  return isSameDirection && includesService(serviceNumbers, row.serviceNo);
}

export function sortRiderRowsFirst(
  rows: readonly ArrivalRow[],
  riderServices: RiderServices,
): ArrivalRow[] {
  const riderRows = rows.filter((row) => isRiderRow(row, riderServices));
  return [...riderRows, ...rows.filter((row) => !riderRows.includes(row))];
}

function getNextArrivalMs(row: ArrivalRow): number {
  return row.buses[0]?.arrivalMs ?? Infinity;
}

/** The rider's rows or, when there are none, the three rows that are due soonest. */
export function selectFeaturedRows(
  rows: readonly ArrivalRow[],
  riderServices: RiderServices,
): ArrivalRow[] {
  const riderRows = rows.filter((row) => isRiderRow(row, riderServices));
  if (riderRows.length > 0) return riderRows;
  return rows
    .filter((row) => row.buses.length > 0)
    .sort((first, second) => getNextArrivalMs(first) - getNextArrivalMs(second))
    .slice(0, SOONEST_ROW_COUNT);
}

import { z } from 'zod';
import { parseJson } from '../../../shared/utils/parseJson';
import type { BusRoute, RouteStop } from '../../route/model/busRoute';
import type { OperatingHours } from '../../route/model/timetable';
import type { BusStop } from '../../stop/model/busStop';
import type { NetworkData } from './busNetwork';

export interface SyncedNetworkData extends NetworkData {
  syncedAtMs: number;
}

// Rows are stored as arrays, so that field names are not repeated 32,000 times.
type StopRow = [code: string, description: string, roadName: string, lat: number, lng: number];
type RouteStopRow = [
  stopCode: string,
  distanceKm: number,
  weekday: OperatingHours | null,
  saturday: OperatingHours | null,
  sunday: OperatingHours | null,
];
type RouteRow = [serviceNo: string, operator: string, direction: 1 | 2, stops: RouteStopRow[]];

function isStopRow(row: unknown): row is StopRow {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    typeof row[2] === 'string' &&
    typeof row[3] === 'number' &&
    typeof row[4] === 'number'
  );
}

function isRouteStopRow(row: unknown): row is RouteStopRow {
  return (
    Array.isArray(row) &&
    row.length === 5 &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'number'
  );
}

/** This file is read on the launch path, where a zod tuple for each row is too slow. */
function createRowsSchema<Row>(isRow: (row: unknown) => row is Row): z.ZodType<Row[]> {
  return z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow));
}

const fileSchema = z.object({
  version: z.literal(1),
  syncedAtMs: z.number(),
  stops: createRowsSchema(isStopRow),
  routes: z.array(
    z.tuple([z.string(), z.string(), z.literal([1, 2]), createRowsSchema(isRouteStopRow)]),
  ),
});

function encodeStop({ code, description, roadName, lat, lng }: BusStop): StopRow {
  return [code, description, roadName, lat, lng];
}

function decodeStop([code, description, roadName, lat, lng]: StopRow): BusStop {
  return { code, description, roadName, lat, lng };
}

function encodeRouteStop({ stopCode, distanceKm, timetable }: RouteStop): RouteStopRow {
  return [stopCode, distanceKm, timetable.weekday, timetable.saturday, timetable.sunday];
}

function decodeRouteStop([
  stopCode,
  distanceKm,
  weekday,
  saturday,
  sunday,
]: RouteStopRow): RouteStop {
  return { stopCode, distanceKm, timetable: { weekday, saturday, sunday } };
}

function encodeRoute({ serviceNo, operator, direction, stops }: BusRoute): RouteRow {
  return [serviceNo, operator, direction, stops.map(encodeRouteStop)];
}

function decodeRoute([serviceNo, operator, direction, stopRows]: RouteRow): BusRoute {
  return { serviceNo, operator, direction, stops: stopRows.map(decodeRouteStop) };
}

function hasOnlyKnownStops({ stops, routes }: NetworkData): boolean {
  const stopCodes = new Set(stops.map((stop) => stop.code));
  return routes.every((route) => route.stops.every(({ stopCode }) => stopCodes.has(stopCode)));
}

export function encodeNetwork({ syncedAtMs, stops, routes }: SyncedNetworkData): string {
  return JSON.stringify({
    version: 1,
    syncedAtMs,
    stops: stops.map(encodeStop),
    routes: routes.map(encodeRoute),
  } satisfies z.infer<typeof fileSchema>);
}

/** Returns null when `text` is corrupt. */
export function decodeNetwork(text: string): SyncedNetworkData | null {
  const file = parseJson(text, fileSchema);
  if (!file) return null;
  const data = {
    syncedAtMs: file.syncedAtMs,
    stops: file.stops.map(decodeStop),
    routes: file.routes.map(decodeRoute),
  };
  return hasOnlyKnownStops(data) ? data : null;
}

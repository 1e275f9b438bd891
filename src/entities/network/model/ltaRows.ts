import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { OperatingHours, Timetable } from '../../route/model/timetable';
import { isStopCode, type BusStop } from '../../stop/model/busStop';

const stopRowSchema = z.object({
  BusStopCode: z.string().refine(isStopCode),
  RoadName: z.string().trim(),
  Description: z.string().trim().min(1),
  Latitude: z.number().min(-90).max(90),
  Longitude: z.number().min(-180).max(180),
});

const busTimeSchema = z.string().nullish();

const routeRowSchema = z.object({
  ServiceNo: z.string().trim().min(1),
  Operator: z.string(),
  Direction: z.literal([1, 2]),
  StopSequence: z.number(),
  BusStopCode: z.string(),
  Distance: z.number().nullish(),
  WD_FirstBus: busTimeSchema,
  WD_LastBus: busTimeSchema,
  SAT_FirstBus: busTimeSchema,
  SAT_LastBus: busTimeSchema,
  SUN_FirstBus: busTimeSchema,
  SUN_LastBus: busTimeSchema,
});

/** A row of LTA's `BusStops` dataset. */
export type LtaStopRow = z.infer<typeof stopRowSchema>;
/** A row of LTA's `BusRoutes` dataset. */
export type LtaRouteRow = z.infer<typeof routeRowSchema>;

/** Buses before 04:00 are the last of the previous day, not the first of a new one. */
const SERVICE_DAY_START_MINUTE = 4 * 60;

/** Skips malformed rows. */
export function parseStopRows(rows: readonly unknown[]): BusStop[] {
  return rows
    .flatMap((row) => stopRowSchema.safeParse(row).data ?? [])
    .map((row) => ({
      code: row.BusStopCode,
      description: row.Description,
      roadName: row.RoadName,
      lat: row.Latitude,
      lng: row.Longitude,
    }));
}

/** Skips malformed rows. */
export function parseRouteRows(rows: readonly unknown[]): LtaRouteRow[] {
  return rows.flatMap((row) => routeRowSchema.safeParse(row).data ?? []);
}

type BusTime = z.infer<typeof busTimeSchema>;

/** Converts `HHmm` to minutes after midnight. LTA writes `-` for no service. */
function parseBusTime(time: BusTime): number | null {
  if (!time || !/^\d{4}$/.test(time)) return null;
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(2));
}

function parseOperatingHours(firstBus: BusTime, lastBus: BusTime): OperatingHours | null {
  const firstMinute = parseBusTime(firstBus);
  const lastMinute = parseBusTime(lastBus);
  if (firstMinute === null || lastMinute === null) return null;
  if (lastMinute < firstMinute) return [firstMinute, lastMinute + minutesInDay];
  if (lastMinute < SERVICE_DAY_START_MINUTE) {
    return [firstMinute + minutesInDay, lastMinute + minutesInDay];
  }
  return [firstMinute, lastMinute];
}

export function parseTimetable(row: LtaRouteRow): Timetable {
  return {
    weekday: parseOperatingHours(row.WD_FirstBus, row.WD_LastBus),
    saturday: parseOperatingHours(row.SAT_FirstBus, row.SAT_LastBus),
    sunday: parseOperatingHours(row.SUN_FirstBus, row.SUN_LastBus),
  };
}

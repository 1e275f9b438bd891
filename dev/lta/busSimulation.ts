import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { alea } from 'seedrandom';
import type { BusRoute, StopVisit } from '../../src/entities/route/model/busRoute';
import { pickInteger, pickItem } from './random';

const SPEED_KM_PER_HOUR = 18;
const MS_PER_KM = millisecondsInHour / SPEED_KM_PER_HOUR;
const MIN_HEADWAY_MINUTES = 6;
const MAX_HEADWAY_MINUTES = 14;
/** Shorter than every headway, so that a bus never overtakes the previous one. */
const MAX_DEPARTURE_DELAY_MS = 4 * millisecondsInMinute;
const PREDICTION_HORIZON_MS = 35 * millisecondsInMinute;
const TRACKED_BUS_RATIO = 0.9;
/** Repeated values are picked more often. */
const LOADS = ['SEA', 'SEA', 'SEA', 'SDA', 'SDA', 'LSD'] as const;
const BUS_TYPES = ['SD', 'SD', 'SD', 'DD', 'DD', 'DD', 'BD'] as const;
const WHEELCHAIR_ACCESSIBLE_RATIO = 0.92;

export interface SimulatedBus {
  arrivalMs: number;
  /** Index of the last route stop that the bus passed. Null if it is untracked or yet to depart. */
  currentStopIndex: number | null;
  load: (typeof LOADS)[number];
  type: (typeof BUS_TYPES)[number];
  isWheelchairAccessible: boolean;
}

function getRouteSeed(route: BusRoute): string {
  return `${route.serviceNo}/${route.direction}`;
}

function simulateBus(visit: StopVisit, scheduledDepartureMs: number, nowMs: number): SimulatedBus {
  const { route, routeStop } = visit;
  const random = alea(`${getRouteSeed(route)}/${scheduledDepartureMs}`);
  const departureMs = scheduledDepartureMs + random() * MAX_DEPARTURE_DELAY_MS;
  const travelledKm = (nowMs - departureMs) / MS_PER_KM;
  const passedStopCount = route.stops.filter((stop) => stop.distanceKm <= travelledKm).length;
  const isTracked = random() < TRACKED_BUS_RATIO;
  return {
    arrivalMs: departureMs + routeStop.distanceKm * MS_PER_KM,
    currentStopIndex: isTracked && passedStopCount > 0 ? passedStopCount - 1 : null,
    load: pickItem(random, LOADS),
    type: pickItem(random, BUS_TYPES),
    isWheelchairAccessible: random() < WHEELCHAIR_ACCESSIBLE_RATIO,
  };
}

/**
 * The buses due at `visit` within the prediction horizon, soonest first. Each is seeded by its route
 * and scheduled departure, so it is the same bus at every `nowMs` and at every stop of the route.
 */
export function simulateUpcomingBuses(visit: StopVisit, nowMs: number): SimulatedBus[] {
  const random = alea(getRouteSeed(visit.route));
  const headwayMinutes = pickInteger(random, MIN_HEADWAY_MINUTES, MAX_HEADWAY_MINUTES);
  const headwayMs = headwayMinutes * millisecondsInMinute;
  const phaseMs = pickInteger(random, 0, headwayMs);
  const travelMs = visit.routeStop.distanceKm * MS_PER_KM;
  const firstTripIndex = Math.floor((nowMs - travelMs - phaseMs) / headwayMs);
  const tripCount = Math.ceil(PREDICTION_HORIZON_MS / headwayMs) + 1;

  return Array.from({ length: tripCount }, (_, offset) =>
    simulateBus(visit, (firstTripIndex + offset) * headwayMs + phaseMs, nowMs),
  ).filter(({ arrivalMs }) => arrivalMs >= nowMs && arrivalMs <= nowMs + PREDICTION_HORIZON_MS);
}

import type { Timetable } from './timetable';

export interface RouteStop {
  stopCode: string;
  /** Distance along the route. It never decreases, but may start above 0. */
  distanceKm: number;
  timetable: Timetable;
}

/**
 * One direction of one service. `stops` is in travel order, has at least two entries, names only
 * known stops and never names one twice in a row. A loop visits some stops more than once.
 */
export interface BusRoute {
  serviceNo: string;
  operator: string;
  direction: 1 | 2;
  stops: readonly RouteStop[];
}

/** One call of a route at a stop. `routeStop` is `route.stops[stopIndex]`. */
export interface StopVisit {
  route: BusRoute;
  routeStop: RouteStop;
  stopIndex: number;
}

/** A route's last stop is for alighting only. */
export function isBoardingVisit(visit: StopVisit): boolean {
  return visit.stopIndex < visit.route.stops.length - 1;
}

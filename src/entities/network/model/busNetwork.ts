import { createSpatialIndex, type SpatialIndex } from '../../../shared/utils/spatialIndex';
import { isBoardingVisit, type BusRoute, type StopVisit } from '../../route/model/busRoute';
import { compareServiceNumbers } from '../../route/model/serviceNumber';
import type { BusStop } from '../../stop/model/busStop';

/** Every stop and route, as downloaded and stored. */
export interface NetworkData {
  stops: readonly BusStop[];
  routes: readonly BusRoute[];
}

/** `NetworkData` with its lookup indexes. Immutable: a sync creates a new instance. */
export interface BusNetwork extends NetworkData {
  serviceNumbers: readonly string[];
  stopsByCode: ReadonlyMap<string, BusStop>;
  visitsByStopCode: ReadonlyMap<string, readonly StopVisit[]>;
  spatialIndex: SpatialIndex<BusStop>;
}

export function createBusNetwork({ stops, routes }: NetworkData): BusNetwork {
  const visitsByStopCode = new Map<string, StopVisit[]>(stops.map((stop) => [stop.code, []]));
  for (const route of routes) {
    route.stops.forEach((routeStop, stopIndex) => {
      visitsByStopCode.get(routeStop.stopCode)?.push({ route, routeStop, stopIndex });
    });
  }

  return {
    stops,
    routes,
    serviceNumbers: [...new Set(routes.map((route) => route.serviceNo))],
    stopsByCode: new Map(stops.map((stop) => [stop.code, stop])),
    visitsByStopCode,
    spatialIndex: createSpatialIndex(stops),
  };
}

export function getBoardingVisits(network: BusNetwork, stopCode: string): StopVisit[] {
  return (network.visitsByStopCode.get(stopCode) ?? []).filter(isBoardingVisit);
}

/** The distinct services that can be boarded at `stopCode`, in natural order. */
export function getBoardingServiceNumbers(network: BusNetwork, stopCode: string): string[] {
  const serviceNumbers = getBoardingVisits(network, stopCode).map(({ route }) => route.serviceNo);
  return [...new Set(serviceNumbers)].sort(compareServiceNumbers);
}

/** The stop at `stopIndex` of `route`; a negative index counts from the end. */
export function getStopOnRoute(network: BusNetwork, route: BusRoute, stopIndex: number): BusStop {
  const routeStop = route.stops.at(stopIndex);
  const stop = routeStop && network.stopsByCode.get(routeStop.stopCode);
  if (!stop) throw new RangeError(`Service ${route.serviceNo} has no stop at index ${stopIndex}`);
  return stop;
}

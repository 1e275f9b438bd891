import { createSnapshotNetwork } from '../../../../../dev/lta/snapshotNetwork';
import type { BusNetwork } from '../../../../../src/entities/network/model/busNetwork';
import type { LtaRouteRow, LtaStopRow } from '../../../../../src/entities/network/model/ltaRows';
import {
  getStationLabel,
  RAIL_STATIONS,
  type RailStationName,
} from '../../../../../src/entities/rail/model/railStations';
import type {
  Itinerary,
  Place,
  PlanResult,
  RideLeg,
} from '../../../../../src/features/planner/model/planner';
import { createLocalPlanner } from '../../../../../src/features/planner/model/routing/localPlanner';
import { METRES_PER_DEGREE, type Coordinates } from '../../../../../src/shared/utils/geo';

export const WEDNESDAY_NOON = '2027-01-13T12:00:00+08:00';

/** Far from every MRT station, so that only a test's own routes are in reach. */
const OFFSHORE: Coordinates = { lat: 1, lng: 103 };

export interface RouteFixture {
  serviceNo: string;
  stops: readonly Place[];
  /** LTA's `Distance` at each stop. Straight lines are used where it is missing. */
  distancesKm?: readonly (number | null)[];
  /** Weekday first and last bus as `HHmm`; the default is 06:00 to 23:00. No weekend service. */
  hours?: readonly [string, string];
  direction?: 1 | 2;
}

export function createPlace(
  name: string,
  eastMetres: number,
  northMetres = 0,
  reference = OFFSHORE,
): Place {
  return {
    name,
    lat: reference.lat + northMetres / METRES_PER_DEGREE,
    lng: reference.lng + eastMetres / METRES_PER_DEGREE,
  };
}

export function getStationPlace(name: RailStationName): Place {
  const station = RAIL_STATIONS.find((candidate) => candidate.name === name);
  if (!station) throw new RangeError(`No station has the name "${name}"`);
  return { ...station, name: getStationLabel(station) };
}

/** Stop codes count up from 10000, in the order in which `routes` first name each stop. */
export function createNetwork(routes: readonly RouteFixture[]): BusNetwork {
  const stops = [...new Set(routes.flatMap((route) => route.stops))];
  const getStopCode = (stop: Place): string => String(10_000 + stops.indexOf(stop));
  return createSnapshotNetwork({
    stopRows: stops.map((stop): LtaStopRow => ({
      BusStopCode: getStopCode(stop),
      Description: stop.name,
      RoadName: 'Test Rd',
      Latitude: stop.lat,
      Longitude: stop.lng,
    })),
    routeRows: routes.flatMap(({ hours = ['0600', '2300'], direction = 1, ...route }) =>
      route.stops.map((stop, stopIndex): LtaRouteRow => ({
        ServiceNo: route.serviceNo,
        Operator: 'SBST',
        Direction: direction,
        StopSequence: stopIndex + 1,
        BusStopCode: getStopCode(stop),
        Distance: route.distancesKm?.[stopIndex],
        WD_FirstBus: hours[0],
        WD_LastBus: hours[1],
      })),
    ),
  });
}

export function planTrip(
  routes: readonly RouteFixture[],
  origin: Place,
  destination: Place,
  departureTime = WEDNESDAY_NOON,
): Promise<PlanResult> {
  const planner = createLocalPlanner(createNetwork(routes));
  return planner.planTrip({ origin, destination, departureMs: Date.parse(departureTime) });
}

export function getItineraries(result: PlanResult): Itinerary[] {
  return result.status === 'found' ? result.itineraries : [];
}

export function getRideLegs({ legs }: Itinerary): RideLeg[] {
  return legs.filter((leg) => leg.mode !== 'walk');
}

/** Each itinerary as its legs' services, such as "walk > 12 > EWL". */
export function summarizeItineraries(result: PlanResult): string[] {
  return getItineraries(result).map(({ legs }) =>
    legs.map((leg) => (leg.mode === 'walk' ? leg.mode : leg.serviceOrLine)).join(' > '),
  );
}

import {
  getStopOnRoute,
  type BusNetwork,
} from '../../../../../src/entities/network/model/busNetwork';
import { getStationLabel } from '../../../../../src/entities/rail/model/railStations';
import type { BusRoute } from '../../../../../src/entities/route/model/busRoute';
import { isOperatingAt, type Timetable } from '../../../../../src/entities/route/model/timetable';
import type { Place, RideLeg } from '../../../../../src/features/planner/model/planner';
import { getDistanceMetres } from '../../../../../src/shared/utils/geo';
import { getSingaporeTime } from '../../../../../src/shared/utils/singaporeTime';
import type { Scenario } from './scenarios';

const MAX_RIDE_COUNT = 5;

interface ReferenceRide {
  mode: RideLeg['mode'];
  serviceOrLine: string;
  from: Place;
  to: Place;
  seconds: number;
  /** Null for the MRT, which runs throughout every scenario. */
  timetable: Timetable | null;
}

export interface ReferenceJourney {
  rides: ReferenceRide[];
  totalMinutes: number;
}

function getStopPlace(network: BusNetwork, route: BusRoute, stopIndex: number): Place {
  const stop = getStopOnRoute(network, route, stopIndex);
  return { name: stop.description, lat: stop.lat, lng: stop.lng };
}

function listBusRides({ network }: Scenario): ReferenceRide[] {
  return network.routes.flatMap((route) =>
    route.stops.flatMap((boarding, boardingIndex) =>
      route.stops.slice(boardingIndex + 1).map((alighting, passedCount): ReferenceRide => ({
        mode: 'bus',
        serviceOrLine: route.serviceNo,
        from: getStopPlace(network, route, boardingIndex),
        to: getStopPlace(network, route, boardingIndex + passedCount + 1),
        seconds:
          Math.round(((alighting.distanceKm - boarding.distanceKm) / 18) * 3600) +
          30 * (passedCount + 1),
        timetable: boarding.timetable,
      })),
    ),
  );
}

function listTrainRides(serviceOrLine: string, stations: readonly Place[]): ReferenceRide[] {
  return stations.flatMap((from, fromIndex) => {
    let seconds = 0;
    let previousStation = from;
    return stations.slice(fromIndex + 1).map((to): ReferenceRide => {
      seconds += Math.round((getDistanceMetres(previousStation, to) / 60_000) * 3600) + 60;
      previousStation = to;
      return { mode: 'mrt', serviceOrLine, from, to, seconds, timetable: null };
    });
  });
}

function listMrtRides({ railLines }: Scenario): ReferenceRide[] {
  return railLines.flatMap(({ id, routes }) =>
    routes.flatMap((route) => {
      const stations = route.stations.map((station) => ({
        ...station,
        name: getStationLabel(station),
      }));
      return [...listTrainRides(id, stations), ...listTrainRides(id, [...stations].reverse())];
    }),
  );
}

function roundToMinutes(seconds: number): number {
  return seconds === 0 ? 0 : Math.max(1, Math.round(seconds / 60));
}

/** Null beyond walking distance. */
function getWalkMinutes(from: Place, to: Place): number | null {
  const distanceMetres = getDistanceMetres(from, to);
  if (distanceMetres > 400) return null;
  return roundToMinutes(Math.round((Math.round(distanceMetres) / 4000) * 3600));
}

function canAppendRide(rides: readonly ReferenceRide[], nextRide: ReferenceRide): boolean {
  if (rides.filter((ride) => ride.mode === 'bus').length < 2) return true;
  return nextRide.mode === 'mrt' && rides.slice(0, 2).every((ride) => ride.mode === 'bus');
}

/** Every journey that the rules allow, by depth-first search. It uses no routing code. */
export function listAllJourneys(scenario: Scenario): ReferenceJourney[] {
  const { origin, destination, departureMs } = scenario.request;
  const allRides = [...listBusRides(scenario), ...listMrtRides(scenario)];
  const journeys: ReferenceJourney[] = [];

  function extendPath(position: Place, minutes: number, rides: ReferenceRide[]): void {
    const lastWalkMinutes = getWalkMinutes(position, destination);
    if (lastWalkMinutes !== null) journeys.push({ rides, totalMinutes: minutes + lastWalkMinutes });

    if (rides.length === MAX_RIDE_COUNT) return;

    for (const ride of allRides) {
      const walkMinutes = getWalkMinutes(position, ride.from);
      if (walkMinutes === null || !canAppendRide(rides, ride)) continue;
      const boardingMinutes = minutes + walkMinutes + (rides.length > 0 ? 5 : 0);
      const boardingTime = getSingaporeTime(departureMs + boardingMinutes * 60_000);
      if (ride.timetable && !isOperatingAt(ride.timetable, boardingTime)) continue;
      extendPath(ride.to, boardingMinutes + roundToMinutes(ride.seconds), [...rides, ride]);
    }
  }

  extendPath(origin, 0, []);
  return journeys;
}

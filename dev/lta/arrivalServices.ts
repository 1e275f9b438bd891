import { millisecondsInHour } from 'date-fns/constants';
import {
  getBoardingVisits,
  getStopOnRoute,
  type BusNetwork,
} from '../../src/entities/network/model/busNetwork';
import type { BusRoute, StopVisit } from '../../src/entities/route/model/busRoute';
import { isOperatingAt } from '../../src/entities/route/model/timetable';
import { getSingaporeTime, type SingaporeTime } from '../../src/shared/utils/singaporeTime';
import { simulateUpcomingBuses, type SimulatedBus } from './busSimulation';

const MONDAY_NOON: SingaporeTime = { dayOfWeek: 1, minuteOfDay: 12 * 60 };
const UNKNOWN_COORDINATE = '0.0';

const BLANK_SLOT = {
  OriginCode: '',
  DestinationCode: '',
  EstimatedArrival: '',
  Monitored: 0,
  Latitude: '',
  Longitude: '',
  VisitNumber: '',
  Load: '',
  Feature: '',
  Type: '',
};

type ArrivalSlot = typeof BLANK_SLOT;

/** An entry of `Services` in LTA's `v3/BusArrival` reply. */
export interface ArrivalService {
  ServiceNo: string;
  Operator: string;
  NextBus: ArrivalSlot;
  NextBus2: ArrivalSlot;
  NextBus3: ArrivalSlot;
}

/** All-day services run at every hour. Peak-only and night services keep to their timetables. */
function isInService({ routeStop }: StopVisit, nowMs: number): boolean {
  return [MONDAY_NOON, getSingaporeTime(nowMs)].some((time) =>
    isOperatingAt(routeStop.timetable, time),
  );
}

/** For example `2025-01-10T08:03:00+08:00`. */
function formatTimestamp(epochMs: number): string {
  return new Date(epochMs + 8 * millisecondsInHour).toISOString().replace(/\.\d+Z$/, '+08:00');
}

function buildSlot(
  network: BusNetwork,
  route: BusRoute,
  bus: SimulatedBus,
  visitNumber: number,
): ArrivalSlot {
  const position =
    bus.currentStopIndex === null ? null : getStopOnRoute(network, route, bus.currentStopIndex);
  return {
    OriginCode: getStopOnRoute(network, route, 0).code,
    DestinationCode: getStopOnRoute(network, route, -1).code,
    EstimatedArrival: formatTimestamp(bus.arrivalMs),
    Monitored: position ? 1 : 0,
    Latitude: String(position?.lat ?? UNKNOWN_COORDINATE),
    Longitude: String(position?.lng ?? UNKNOWN_COORDINATE),
    VisitNumber: String(visitNumber),
    Load: position ? bus.load : 'SEA',
    Feature: bus.isWheelchairAccessible ? 'WAB' : '',
    Type: bus.type,
  };
}

/** One entry for each route, in string order. The visits of a loop share their route's entry. */
export function buildArrivalServices(
  network: BusNetwork,
  stopCode: string,
  nowMs: number,
): ArrivalService[] {
  const visits = getBoardingVisits(network, stopCode).filter((visit) => isInService(visit, nowMs));

  function buildService(route: BusRoute): ArrivalService {
    const [NextBus = BLANK_SLOT, NextBus2 = BLANK_SLOT, NextBus3 = BLANK_SLOT] = visits
      .filter((visit) => visit.route === route)
      .flatMap((visit, visitIndex) =>
        simulateUpcomingBuses(visit, nowMs).map((bus) =>
          buildSlot(network, route, bus, visitIndex + 1),
        ),
      )
      .sort((first, second) => first.EstimatedArrival.localeCompare(second.EstimatedArrival));
    return { ServiceNo: route.serviceNo, Operator: route.operator, NextBus, NextBus2, NextBus3 };
  }

  return [...new Set(visits.map((visit) => visit.route))]
    .map(buildService)
    .sort((first, second) => first.ServiceNo.localeCompare(second.ServiceNo));
}

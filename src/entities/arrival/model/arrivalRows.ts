import { millisecondsInMinute } from 'date-fns/constants';
import { getSingaporeTime } from '../../../shared/utils/singaporeTime';
import { getBoardingVisits, type BusNetwork } from '../../network/model/busNetwork';
import { getRouteDestination, type Destination } from '../../network/model/destination';
import type { BusRoute } from '../../route/model/busRoute';
import { compareServiceNumbers } from '../../route/model/serviceNumber';
import { isOperatingAt } from '../../route/model/timetable';
import type { Estimate, StopArrivals } from './arrivalReply';
import { getStaleMinutes } from './freshness';
import { matchEntriesToRoutes, type MatchedService } from './routeMatching';

/** Without this limit, a bus in an old cache would be "Arriving" indefinitely. */
const MAX_STALE_OVERDUE_MS = 60_000;

export interface ExpectedBus extends Estimate {
  /** 0 means "Arriving". */
  minutes: number;
  destinationName: string | null;
  /** Whether the bus ends somewhere other than its row's destination. */
  endsElsewhere: boolean;
}

/** One service in one direction at a stop. */
export interface ArrivalRow extends Omit<MatchedService, 'estimates'> {
  destination: Destination | null;
  buses: ExpectedBus[];
  /** What to say when `buses` is empty. */
  emptyStatus: 'noEstimate' | 'notInOperation';
  /** The age of the estimates, once they are over a minute old. */
  staleMinutes: number | null;
}

export interface ArrivalRowsInput {
  network: BusNetwork | null;
  stopCode: string;
  arrivals: StopArrivals | null;
  nowMs: number;
}

/** The routes that can be boarded at `stopCode` at `nowMs`, by their timetables. */
export function getOperatingRoutes(
  network: BusNetwork,
  stopCode: string,
  nowMs: number,
): BusRoute[] {
  const time = getSingaporeTime(nowMs);
  return getBoardingVisits(network, stopCode)
    .filter(({ routeStop }) => isOperatingAt(routeStop.timetable, time))
    .map(({ route }) => route);
}

function findDestinationName(network: BusNetwork | null, estimate?: Estimate): string | null {
  if (!estimate?.destinationCode) return null;
  return network?.stopsByCode.get(estimate.destinationCode)?.description ?? null;
}

function getRowDestination(
  service: MatchedService,
  { network, stopCode }: ArrivalRowsInput,
): Destination | null {
  if (network && service.route) return getRouteDestination(network, service.route, stopCode);
  const name = findDestinationName(network, service.estimates[0]);
  return name === null ? null : { name, viaName: null };
}

function createExpectedBus(
  estimate: Estimate,
  rowDestination: Destination | null,
  { network, nowMs }: ArrivalRowsInput,
): ExpectedBus {
  const destinationName = findDestinationName(network, estimate);
  const canCompare = rowDestination !== null && estimate.destinationCode !== null;
  return {
    ...estimate,
    minutes: Math.max(0, Math.round((estimate.arrivalMs - nowMs) / millisecondsInMinute)),
    destinationName,
    endsElsewhere: canCompare && destinationName !== rowDestination.name,
  };
}

/** A row for each route that can be boarded at the stop or that the reply has, in natural order. */
export function buildArrivalRows(input: ArrivalRowsInput): ArrivalRow[] {
  const { network, stopCode, arrivals, nowMs } = input;
  const visits = network ? getBoardingVisits(network, stopCode) : [];
  const routes = [...new Set(visits.map(({ route }) => route))];
  const operatingRoutes = new Set(network ? getOperatingRoutes(network, stopCode, nowMs) : []);
  const staleMinutes = arrivals && getStaleMinutes(arrivals, nowMs);
  const isFresh = arrivals !== null && staleMinutes === null;

  function buildRow(service: MatchedService): ArrivalRow {
    const { key, serviceNo, route, isTwoWay, estimates } = service;
    const destination = getRowDestination(service, input);
    const buses = estimates
      .filter(({ arrivalMs }) => isFresh || nowMs - arrivalMs <= MAX_STALE_OVERDUE_MS)
      .map((estimate) => createExpectedBus(estimate, destination, input));
    // LTA sometimes omits running buses, so the timetable must agree before we say none is coming.
    const mayBeOperating = !network || (route !== null && operatingRoutes.has(route));
    const emptyStatus = isFresh && !mayBeOperating ? 'notInOperation' : 'noEstimate';
    return { key, serviceNo, route, isTwoWay, destination, buses, emptyStatus, staleMinutes };
  }

  return matchEntriesToRoutes(routes, arrivals?.services ?? [])
    .map(buildRow)
    .sort((first, second) => compareServiceNumbers(first.serviceNo, second.serviceNo));
}

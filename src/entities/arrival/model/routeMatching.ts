import type { BusRoute } from '../../route/model/busRoute';
import { normalizeServiceNumber } from '../../route/model/serviceNumber';
import type { Estimate, ServiceArrivals } from './arrivalReply';

/** A route with its estimates, or a reply entry that has no downloaded route. */
export interface MatchedService extends ServiceArrivals {
  /** Unique at a stop, and the same from one reply to the next. */
  key: string;
  route: BusRoute | null;
  /** Whether the stop has another row with the same service number. */
  isTwoWay: boolean;
}

interface ServiceGroup {
  routes: BusRoute[];
  entries: ServiceArrivals[];
}

function sharesTerminus(route: BusRoute, estimate: Estimate | undefined): boolean {
  return (
    estimate?.destinationCode === route.stops.at(-1)?.stopCode ||
    estimate?.originCode === route.stops[0]?.stopCode
  );
}

/** A reply names no direction, so the termini decide which of a service's routes an entry is for. */
function matchGroup({ routes, entries }: ServiceGroup): MatchedService[] {
  const isUnambiguous = routes.length === 1 && entries.length === 1;
  let unmatchedEntries = entries;

  const routeRows = routes.map((route) => {
    const entry = unmatchedEntries.find(
      ({ estimates }) => isUnambiguous || sharesTerminus(route, estimates[0]),
    );
    unmatchedEntries = unmatchedEntries.filter((candidate) => candidate !== entry);
    const { serviceNo, direction } = route;
    return {
      key: `${serviceNo}/${direction}`,
      serviceNo,
      route,
      estimates: entry?.estimates ?? [],
    };
  });

  const replyOnlyRows = unmatchedEntries
    .filter((entry) => routes.length === 0 || entry.estimates.length > 0)
    .map((entry, index) => ({ ...entry, key: `${entry.serviceNo}/reply-${index}`, route: null }));

  const rows = [...routeRows, ...replyOnlyRows];
  return rows.map((row) => ({ ...row, isTwoWay: rows.length > 1 }));
}

/** One result for each of `routes`, and one for each entry that matches none of them. */
export function matchEntriesToRoutes(
  routes: readonly BusRoute[],
  entries: readonly ServiceArrivals[],
): MatchedService[] {
  const groups = new Map<string, ServiceGroup>();

  function getGroup(serviceNo: string): ServiceGroup {
    const groupKey = normalizeServiceNumber(serviceNo);
    const group = groups.get(groupKey) ?? { routes: [], entries: [] };
    groups.set(groupKey, group);
    return group;
  }

  for (const route of routes) getGroup(route.serviceNo).routes.push(route);
  for (const entry of entries) getGroup(entry.serviceNo).entries.push(entry);
  return [...groups.values()].flatMap(matchGroup);
}

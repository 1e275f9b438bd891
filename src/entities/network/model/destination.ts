import { t } from '../../../shared/i18n/translate';
import type { BusRoute } from '../../route/model/busRoute';
import { findTurningPointName } from '../../route/model/turningPoint';
import { getSpokenName } from '../../stop/model/spokenName';
import { getStopOnRoute, type BusNetwork } from './busNetwork';

export interface Destination {
  name: string;
  /** Where a loop service turns, while that is still ahead. */
  viaName: string | null;
}

/** Where `route` goes from its first call at `stopCode`, or from its start if it has none. */
export function getRouteDestination(
  network: BusNetwork,
  route: BusRoute,
  stopCode: string | null,
): Destination {
  const name = getStopOnRoute(network, route, -1).description;
  const isLoop = name === getStopOnRoute(network, route, 0).description;
  if (!isLoop) return { name, viaName: null };

  const stops = route.stops.map((_routeStop, stopIndex) => {
    const { description, lat, lng } = getStopOnRoute(network, route, stopIndex);
    return { name: description, lat, lng };
  });
  const boardingIndex = route.stops.findIndex((routeStop) => routeStop.stopCode === stopCode);
  return { name, viaName: findTurningPointName(stops, Math.max(0, boardingIndex)) };
}

export function formatDestination({ name, viaName }: Destination): string {
  return viaName
    ? t('arrivals.loopDestination', { stop: viaName })
    : t('arrivals.destination', { stop: name });
}

export function getSpokenDestination({ name, viaName }: Destination): string {
  return formatDestination({
    name: getSpokenName(name),
    viaName: viaName && getSpokenName(viaName),
  });
}

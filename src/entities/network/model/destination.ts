import { t } from '../../../shared/i18n/translate';
import type { BusRoute } from '../../route/model/busRoute';
import { getSpokenName } from '../../stop/model/spokenName';
import { getStopOnRoute, type BusNetwork } from './busNetwork';

export interface Destination {
  name: string;
  isLoop: boolean;
}

export function getRouteDestination(network: BusNetwork, route: BusRoute): Destination {
  const lastStop = getStopOnRoute(network, route, -1);
  return { name: lastStop.description, isLoop: lastStop === getStopOnRoute(network, route, 0) };
}

export function formatDestination({ name, isLoop }: Destination): string {
  return t(isLoop ? 'arrivals.loopDestination' : 'arrivals.destination', { stop: name });
}

export function getSpokenDestination({ name, isLoop }: Destination): string {
  return formatDestination({ name: getSpokenName(name), isLoop });
}

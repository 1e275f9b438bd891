import type { BusNetwork } from '../../../entities/network/model/busNetwork';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { formatDistance, getSpokenDistance } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { Coordinates } from '../../../shared/utils/geo';
import type { Neighbour } from '../../../shared/utils/spatialIndex';

const NEARBY_RADIUS_METRES = 500;
const MAX_NEARBY_STOP_COUNT = 10;

export function findNearbyStops(network: BusNetwork, centre: Coordinates): Neighbour<BusStop>[] {
  return network.spatialIndex
    .findWithin(centre, NEARBY_RADIUS_METRES)
    .slice(0, MAX_NEARBY_STOP_COUNT);
}

export function formatStopCount(count: number): string {
  return t('nearby.stopCount', { count, radius: formatDistance(NEARBY_RADIUS_METRES) });
}

export function getSpokenStopCount(count: number): string {
  return t('nearby.stopCount', { count, radius: getSpokenDistance(NEARBY_RADIUS_METRES) });
}

export function getSpokenNearestStop({ item, distanceMetres }: Neighbour<BusStop>): string {
  return t('nearby.spoken.nearest', {
    stop: getSpokenName(item.description),
    distance: getSpokenDistance(distanceMetres),
  });
}

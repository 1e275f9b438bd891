import memoize from 'memoize';
import {
  getSpokenBus,
  getSpokenMinutes,
  joinClauses,
  joinSentences,
} from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { getSpokenDestination } from '../../network/model/destination';
import { getSpokenName } from '../../stop/model/spokenName';
import type { ArrivalRow } from './arrivalRows';
import { listBusWarnings } from './busWarnings';
import { getSpokenLaterBuses } from './laterBuses';

// Catalogue lookups dominate the time to label a large stop, so recurring phrases are cached.
const LOADS = t('arrivals.load', { returnObjects: true });
const BUS_TYPES = t('arrivals.spoken.busType', { returnObjects: true });
const WHEELCHAIR_ACCESSIBLE = t('arrivals.wheelchair').toLowerCase();
const getBusPhrase = memoize(getSpokenBus);
const getLivePhrase = memoize((count: number) => t('arrivals.spoken.arrivingIn', { count }));
const getDestinationPhrase = memoize(getSpokenDestination, { cacheKey: JSON.stringify });

function getSpokenArrival({ buses: [nextBus], emptyStatus }: ArrivalRow): string {
  if (!nextBus) return t(`arrivals.status.${emptyStatus}`);
  if (nextBus.minutes === 0) return t('arrivals.arriving');
  if (nextBus.isScheduled) return t('arrivals.spoken.arrivingInAbout', { count: nextBus.minutes });
  return getLivePhrase(nextBus.minutes);
}

/** "Bus 190, arriving in 3 minutes, wheelchair accessible, seats available" */
function getLeadSentence(row: ArrivalRow): string {
  const [nextBus] = row.buses;
  return joinClauses([
    getBusPhrase(row.serviceNo),
    getSpokenArrival(row),
    nextBus?.isWheelchairAccessible && WHEELCHAIR_ACCESSIBLE,
    nextBus?.load && LOADS[nextBus.load].toLowerCase(),
  ]);
}

export function getSpokenAge(staleMinutes: number): string {
  return t('arrivals.spoken.lastUpdated', { duration: getSpokenMinutes(staleMinutes) });
}

/** Everything about a row, most useful fact first. Unknown facts are left out. */
export function getArrivalLabel(row: ArrivalRow): string {
  const [nextBus, ...laterBuses] = row.buses;
  return joinSentences([
    getLeadSentence(row),
    row.destination && getDestinationPhrase(row.destination),
    nextBus?.busType && BUS_TYPES[nextBus.busType],
    laterBuses.length > 0 && getSpokenLaterBuses(laterBuses),
    ...listBusWarnings(row.buses, getSpokenName),
    row.staleMinutes !== null && getSpokenAge(row.staleMinutes),
  ]);
}

/** The next bus only. The destination is named where the service calls in both directions. */
export function getBriefArrivalLabel(row: ArrivalRow): string {
  return joinSentences([
    getLeadSentence(row),
    row.isTwoWay && row.destination && getDestinationPhrase(row.destination),
    ...listBusWarnings(row.buses.slice(0, 1), getSpokenName),
  ]);
}

import {
  formatList,
  getSpokenBus,
  getSpokenMinutes,
  joinClauses,
  joinSentences,
} from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { getSpokenDestination } from '../../network/model/destination';
import { getSpokenName } from '../../stop/model/spokenName';
import type { ArrivalRow, ExpectedBus } from './arrivalRows';
import { listBusWarnings } from './busWarnings';

// A large stop needs these fixed phrases hundreds of times, so they are looked up once.
const LOADS = t('arrivals.load', { returnObjects: true });
const BUS_TYPES = t('arrivals.spoken.busType', { returnObjects: true });
const WHEELCHAIR_ACCESSIBLE = t('arrivals.wheelchair').toLowerCase();

function getSpokenWait({ minutes, isScheduled }: ExpectedBus): string {
  const duration = getSpokenMinutes(minutes);
  return isScheduled ? t('arrivals.aboutValue', { value: duration }) : duration;
}

function getSpokenArrival({ buses: [nextBus], emptyStatus }: ArrivalRow): string {
  if (!nextBus) return t(`arrivals.status.${emptyStatus}`);
  if (nextBus.minutes === 0) return t('arrivals.arriving');
  return t('arrivals.spoken.arrivingIn', { duration: getSpokenWait(nextBus) });
}

/** "Bus 190, arriving in 3 minutes, wheelchair accessible, seats available" */
function getLeadSentence(row: ArrivalRow): string {
  const [nextBus] = row.buses;
  return joinClauses([
    getSpokenBus(row.serviceNo),
    getSpokenArrival(row),
    nextBus?.isWheelchairAccessible && WHEELCHAIR_ACCESSIBLE,
    nextBus?.load && LOADS[nextBus.load].toLowerCase(),
  ]);
}

function getLaterBusesSentence(laterBuses: readonly ExpectedBus[]): string {
  const durations = laterBuses.map((bus) =>
    bus.minutes === 0 ? t('arrivals.laterArriving') : getSpokenWait(bus),
  );
  return t('arrivals.spoken.then', { durations: formatList(durations, 'and') });
}

export function getSpokenAge(staleMinutes: number): string {
  return t('arrivals.spoken.lastUpdated', { duration: getSpokenMinutes(staleMinutes) });
}

/** Everything about a row, most useful fact first. Unknown facts are left out. */
export function getArrivalLabel(row: ArrivalRow): string {
  const [nextBus, ...laterBuses] = row.buses;
  return joinSentences([
    getLeadSentence(row),
    row.destination && getSpokenDestination(row.destination),
    nextBus?.busType && BUS_TYPES[nextBus.busType],
    laterBuses.length > 0 && getLaterBusesSentence(laterBuses),
    ...listBusWarnings(row.buses, getSpokenName),
    row.staleMinutes !== null && getSpokenAge(row.staleMinutes),
  ]);
}

/** The next bus only. The destination is named where the service calls in both directions. */
export function getBriefArrivalLabel(row: ArrivalRow): string {
  return joinSentences([
    getLeadSentence(row),
    row.isTwoWay && row.destination && getSpokenDestination(row.destination),
    ...listBusWarnings(row.buses.slice(0, 1), getSpokenName),
  ]);
}

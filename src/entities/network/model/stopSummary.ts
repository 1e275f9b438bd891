import {
  formatList,
  getSpokenDistance,
  getSpokenServiceNumber,
  joinSentences,
} from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { BusStop } from '../../stop/model/busStop';
import { getSpokenName } from '../../stop/model/spokenName';
import { getSpokenStopAddress } from '../../stop/model/stopAddress';
import {
  getBoardingServiceNumbers,
  getBoardingVisits,
  getStopOnRoute,
  type BusNetwork,
} from './busNetwork';

const MAX_SPOKEN_SERVICE_COUNT = 12;

/** What a list says about a stop. The next stop tells the two sides of a road apart. */
export interface StopSummary {
  stop: BusStop;
  serviceNumbers: string[];
  /** Where most services go next, or null when no bus can be boarded here. */
  nextStop: BusStop | null;
}

function findCommonNextStop(network: BusNetwork, stopCode: string): BusStop | null {
  const visitCounts = new Map<BusStop, number>();
  for (const { route, stopIndex } of getBoardingVisits(network, stopCode)) {
    const nextStop = getStopOnRoute(network, route, stopIndex + 1);
    visitCounts.set(nextStop, (visitCounts.get(nextStop) ?? 0) + 1);
  }
  const [mostCommon] = [...visitCounts].sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );
  return mostCommon?.[0] ?? null;
}

export function summarizeStop(network: BusNetwork, stop: BusStop): StopSummary {
  return {
    stop,
    serviceNumbers: getBoardingServiceNumbers(network, stop.code),
    nextStop: findCommonNextStop(network, stop.code),
  };
}

function getSpokenServices(serviceNumbers: readonly string[]): string {
  const count = serviceNumbers.length;
  const spokenNumbers = serviceNumbers
    .slice(0, MAX_SPOKEN_SERVICE_COUNT)
    .map(getSpokenServiceNumber);
  const phraseKey = count > MAX_SPOKEN_SERVICE_COUNT ? 'manyServices' : 'services';
  return t(`search.spoken.${phraseKey}`, { count, services: formatList(spokenNumbers, 'and') });
}

export function getSpokenStopSummary(summary: StopSummary, distanceMetres?: number): string {
  const { stop, serviceNumbers, nextStop } = summary;
  const name = getSpokenName(stop.description);
  return joinSentences([
    distanceMetres === undefined
      ? name
      : t('search.spoken.distance', { stop: name, distance: getSpokenDistance(distanceMetres) }),
    getSpokenStopAddress(stop),
    nextStop
      ? t('search.nextStop', { stop: getSpokenName(nextStop.description) })
      : t('arrivals.noServices'),
    serviceNumbers.length > 0 && getSpokenServices(serviceNumbers),
  ]);
}

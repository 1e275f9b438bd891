import { formatList } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { ExpectedBus } from './arrivalRows';

function formatWait({ minutes, isScheduled }: ExpectedBus): string {
  if (minutes === 0) return t('arrivals.laterArriving');
  return isScheduled ? t('arrivals.aboutValue', { value: minutes }) : String(minutes);
}

/** The unit follows the last value, so that value chooses the plural form. */
function getPhraseValues(laterBuses: readonly ExpectedBus[]): { values: string; count: number } {
  return {
    values: formatList(laterBuses.map(formatWait), 'and'),
    count: laterBuses.at(-1)?.minutes ?? 0,
  };
}

/** "11 and about 24 min" */
export function formatLaterBuses(laterBuses: readonly ExpectedBus[]): string {
  return t('arrivals.laterMinutes', getPhraseValues(laterBuses));
}

/** "Then 11 and about 24 minutes" */
export function getSpokenLaterBuses(laterBuses: readonly ExpectedBus[]): string {
  return t('arrivals.spoken.then', getPhraseValues(laterBuses));
}

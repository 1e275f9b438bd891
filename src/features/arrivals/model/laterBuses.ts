import type { ExpectedBus } from '../../../entities/arrival/model/arrivalRows';
import { formatList } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';

function formatWait({ minutes, isScheduled }: ExpectedBus): string {
  if (minutes === 0) return t('arrivals.laterArriving');
  return isScheduled ? t('arrivals.aboutValue', { value: minutes }) : String(minutes);
}

/** "11 and about 24 min" */
export function formatLaterBuses(laterBuses: readonly ExpectedBus[]): string {
  const values = formatList(laterBuses.map(formatWait), 'and');
  const hasMinutes = laterBuses.some((bus) => bus.minutes > 0);
  return hasMinutes ? t('arrivals.laterMinutes', { values }) : values;
}

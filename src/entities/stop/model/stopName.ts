import { getSpokenDigits } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { BusStop } from './busStop';
import { getSpokenName } from './spokenName';

export interface StopName {
  name: string;
  spokenName: string;
}

/** A stop that is not in the downloaded data is named by its code. */
export function getStopName(stopCode: string, stop: BusStop | undefined): StopName {
  if (stop) return { name: stop.description, spokenName: getSpokenName(stop.description) };
  return {
    name: t('arrivals.unknownStop', { code: stopCode }),
    spokenName: t('arrivals.unknownStop', { code: getSpokenDigits(stopCode) }),
  };
}

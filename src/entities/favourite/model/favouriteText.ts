import { joinDetails, joinSentences } from '../../../shared/i18n/phrases';
import type { BusStop } from '../../stop/model/busStop';
import { getSpokenStopAddress } from '../../stop/model/stopAddress';
import { getStopName, type StopName } from '../../stop/model/stopName';
import type { Favourite } from './favourite';

export interface FavouriteText extends StopName {
  detail: string;
  spokenLabel: string;
}

/** A rider's own label is spoken as written: "Dr Tan" must not become "Drive Tan". */
export function getFavouriteText(
  { label, stopCode }: Favourite,
  stop: BusStop | undefined,
): FavouriteText {
  const stopName = getStopName(stopCode, stop);
  return {
    name: label ?? stopName.name,
    spokenName: label ?? stopName.spokenName,
    detail: joinDetails([label ? stop?.description : stop?.roadName, stopCode]),
    spokenLabel: joinSentences([label, stopName.spokenName, stop && getSpokenStopAddress(stop)]),
  };
}

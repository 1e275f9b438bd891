import { useArrivalStore } from '../../../entities/arrival/store/arrivalStore';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';

/** A failure usually affects every card, so the list announces it once for all of them. */
export function useFailureAnnouncement(favourites: readonly Favourite[]): void {
  const failure = useArrivalStore(({ entriesByStopCode }) =>
    favourites.map(({ stopCode }) => entriesByStopCode[stopCode]?.failure).find(Boolean),
  );
  useAnnouncement(failure ? t(`arrivals.failure.${failure}`) : null);
}

import { getCurrentFailure } from '../../../entities/arrival/model/cacheEntry';
import { REFRESH_INTERVAL_MS } from '../../../entities/arrival/model/freshness';
import { useArrivalStore } from '../../../entities/arrival/store/arrivalStore';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';

/** A failure usually affects every card, so the list announces it once for all of them. */
export function useFailureAnnouncement(favourites: readonly Favourite[]): void {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const failure = useArrivalStore(({ entriesByStopCode }) =>
    favourites
      .map(({ stopCode }) => getCurrentFailure(entriesByStopCode[stopCode], nowMs))
      .find(Boolean),
  );
  useAnnouncement(failure ? t(`arrivals.failure.${failure}`) : null);
}

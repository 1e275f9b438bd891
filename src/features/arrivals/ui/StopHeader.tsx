import type { ReactElement } from 'react';
import { useArrivalStore } from '../../../entities/arrival/store/arrivalStore';
import type { StopArrivalsView } from '../../../entities/arrival/store/useStopArrivals';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { formatStopAddress, getSpokenStopAddress } from '../../../entities/stop/model/stopAddress';
import { getStopName } from '../../../entities/stop/model/stopName';
import { joinDetails } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncer } from '../../../shared/speech/AnnouncerContext';
import { Banner } from '../../../shared/ui/Banner';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { Toolbar } from '../../../shared/ui/Toolbar';
import { ToolbarButton } from '../../../shared/ui/ToolbarButton';
import { FavouriteToggle } from './FavouriteToggle';

/** A failure's banner shows the age instead. */
function formatFreshness({
  arrivals,
  failureMessage,
  staleMinutes,
}: StopArrivalsView): string | null {
  if (!arrivals || failureMessage) return null;
  return staleMinutes === null
    ? t('arrivals.updated')
    : t('arrivals.lastUpdated', { minutes: staleMinutes });
}

interface StopHeaderProps {
  stopCode: string;
  stop: BusStop | undefined;
  favourite: Favourite | undefined;
  stopArrivals: StopArrivalsView;
}

export function StopHeader({
  stopCode,
  stop,
  favourite,
  stopArrivals,
}: StopHeaderProps): ReactElement {
  const announcer = useAnnouncer();
  const refreshArrivals = useArrivalStore((state) => state.refreshArrivals);
  const { name, spokenName } = getStopName(stopCode, stop);
  const { failure, failureMessage } = stopArrivals;

  async function refreshOnRequest(): Promise<void> {
    const entry = await refreshArrivals(stopCode);
    // A change of state announces itself. The rider also needs an answer when there is none.
    if (entry.failure === failure)
      announcer.announce(failureMessage?.title ?? t('arrivals.spoken.refreshed'));
  }

  return (
    <>
      <Toolbar>
        <ToolbarButton
          label={t('common.refresh')}
          spokenLabel={t('arrivals.spoken.refresh')}
          icon="refresh"
          onPress={() => void refreshOnRequest()}
        />
        <FavouriteToggle stopCode={stopCode} stop={stop} favourite={favourite} />
      </Toolbar>
      <ScreenHeader
        title={name}
        spokenTitle={spokenName}
        subtitle={stop && joinDetails([formatStopAddress(stop), formatFreshness(stopArrivals)])}
        spokenSubtitle={stop && getSpokenStopAddress(stop)}
      />
      {failureMessage && (
        <Banner
          icon="cloud-offline-outline"
          {...failureMessage}
          action={{ label: t('common.retry'), onPress: () => void refreshArrivals(stopCode) }}
        />
      )}
    </>
  );
}

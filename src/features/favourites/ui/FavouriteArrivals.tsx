import { Fragment, type ReactElement } from 'react';
import { getBriefArrivalLabel, getSpokenAge } from '../../../entities/arrival/model/arrivalLabel';
import type { ArrivalRow } from '../../../entities/arrival/model/arrivalRows';
import { selectFeaturedRows } from '../../../entities/arrival/model/rowSelection';
import {
  useArrivalPolling,
  type RequestScheduler,
} from '../../../entities/arrival/store/useArrivalPolling';
import { useStopArrivals } from '../../../entities/arrival/store/useStopArrivals';
import { BusWarnings } from '../../../entities/arrival/ui/BusWarnings';
import { RowStatus } from '../../../entities/arrival/ui/RowStatus';
import { ServiceLine } from '../../../entities/arrival/ui/ServiceLine';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { formatDestination } from '../../../entities/network/model/destination';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { Divider } from '../../../shared/ui/Divider';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { StatusLine } from '../../../shared/ui/StatusLine';
import { useFavouriteStop } from './useFavouriteStop';

function ArrivalLine({ row }: { row: ArrivalRow }): ReactElement {
  const spokenAge = row.staleMinutes !== null && getSpokenAge(row.staleMinutes);
  return (
    <SpokenGroup spokenLabel={joinSentences([getBriefArrivalLabel(row), spokenAge])}>
      <ServiceLine row={row}>
        <RowStatus row={row} />
        {row.isTwoWay && row.destination && (
          <AppText variant="secondary" color="textSecondary">
            {formatDestination(row.destination)}
          </AppText>
        )}
        <BusWarnings buses={row.buses.slice(0, 1)} />
      </ServiceLine>
    </SpokenGroup>
  );
}

interface FavouriteArrivalsProps {
  favourite: Favourite;
  scheduleRequest: RequestScheduler;
}

export function FavouriteArrivals({
  favourite,
  scheduleRequest,
}: FavouriteArrivalsProps): ReactElement {
  const { isWithdrawn } = useFavouriteStop(favourite);
  const { rows, arrivals, isLoading, staleMinutes, failureMessage } = useStopArrivals(
    favourite.stopCode,
  );
  const featuredRows = arrivals
    ? selectFeaturedRows(rows, { serviceNumbers: favourite.pinnedServices })
    : [];
  // Natural order, so that a refresh does not swap two rows.
  const orderedRows = rows.filter((row) => featuredRows.includes(row));
  useArrivalPolling(favourite.stopCode, scheduleRequest);

  function renderStatus(): ReactElement | null {
    if (isWithdrawn)
      return (
        <StatusLine icon="warning-outline" color="warning" title={t('favourites.withdrawn')} />
      );
    if (failureMessage)
      return <StatusLine icon="cloud-offline-outline" color="warning" {...failureMessage} />;
    if (isLoading) return <StatusLine icon="time-outline" title={t('arrivals.loading')} />;
    if (staleMinutes !== null) {
      const title = t('arrivals.lastUpdated', { minutes: staleMinutes });
      return (
        <StatusLine
          icon="time-outline"
          color="warning"
          title={title}
          spokenLabel={getSpokenAge(staleMinutes)}
        />
      );
    }
    return featuredRows.length === 0 ? (
      <StatusLine icon="moon-outline" title={t('arrivals.noBusesDue')} />
    ) : null;
  }

  return (
    <>
      {renderStatus()}
      {orderedRows.map((row) => (
        <Fragment key={row.key}>
          <Divider />
          <ArrivalLine row={row} />
        </Fragment>
      ))}
    </>
  );
}

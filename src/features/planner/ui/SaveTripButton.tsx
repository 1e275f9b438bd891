import type { ReactElement } from 'react';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { MAX_TRIP_COUNT, type SavedTrip } from '../../../entities/trip/model/savedTrip';
import { useTripStore } from '../../../entities/trip/store/tripStore';
import { t } from '../../../shared/i18n/translate';
import { useNoticeStore } from '../../../shared/notice/noticeStore';
import { useServices } from '../../../shared/services/ServicesContext';
import { Button } from '../../../shared/ui/Button';
import { NameDialog } from '../../../shared/ui/NameDialog';
import { useDialog } from '../../../shared/ui/useDialog';
import { truncateName } from '../../../shared/utils/recordName';
import type { TripPlan } from '../model/tripPlan';

export function SaveTripButton({ plan }: { plan: TripPlan }): ReactElement {
  const { system } = useServices();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const isFull = useTripStore((state) => state.records.length >= MAX_TRIP_COUNT);
  const updateRecords = useTripStore((state) => state.updateRecords);
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();
  const { origin, destination } = plan;

  function requestName(): void {
    if (isFull) showNotice({ text: t('trips.limit', { limit: MAX_TRIP_COUNT }), tone: 'warning' });
    else openDialog();
  }

  async function saveTrip(name: string): Promise<boolean> {
    const trip: SavedTrip = {
      id: system.createUuid(),
      name,
      originLabel: origin.name,
      originLat: origin.lat,
      originLng: origin.lng,
      destLabel: destination.name,
      destLat: destination.lat,
      destLng: destination.lng,
      createdAt: new Date().toISOString(),
    };
    const isSaved = await updateRecords((trips) => [...trips, trip]);
    if (isSaved) showNotice({ text: t('trips.saved', { name }), tone: 'success' });
    return isSaved;
  }

  return (
    <>
      <Button
        ref={triggerRef}
        label={t('trips.save')}
        icon="bookmark-outline"
        variant="secondary"
        isCompact
        onPress={requestName}
      />
      {isDialogOpen && (
        <NameDialog
          title={t('trips.saveTitle')}
          initialName={truncateName(
            t('trips.defaultName', { destination: getSpokenName(destination.name) }),
          )}
          onSave={saveTrip}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

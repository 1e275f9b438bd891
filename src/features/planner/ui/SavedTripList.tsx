import { useState, type ReactElement } from 'react';
import type { SavedTrip } from '../../../entities/trip/model/savedTrip';
import { useTripStore } from '../../../entities/trip/store/tripStore';
import { useAccessibilityFocus } from '../../../shared/hooks/useAccessibilityFocus';
import { t } from '../../../shared/i18n/translate';
import { useAnnounceAfterFocus } from '../../../shared/speech/useAnnounceAfterFocus';
import { Banner } from '../../../shared/ui/Banner';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { SavedTripCard } from './SavedTripCard';

interface SavedTripListProps {
  onOpen: (trip: SavedTrip) => void;
  /** The list is then hidden, so the screen must move focus elsewhere. */
  onLastDeleted: () => void;
}

export function SavedTripList({ onOpen, onLastDeleted }: SavedTripListProps): ReactElement | null {
  const announceAfterFocus = useAnnounceAfterFocus();
  const {
    records: trips,
    loadStatus,
    loadRecords,
    updateRecord,
    deleteRecord,
  } = useTripStore((state) => state);
  // A deleted trip's buttons are gone, so focus moves to the heading.
  const [deletedTrip, setDeletedTrip] = useState<SavedTrip | null>(null);
  const headingRef = useAccessibilityFocus(deletedTrip);

  async function deleteTrip(trip: SavedTrip): Promise<void> {
    if (!(await deleteRecord(trip.id))) return;
    setDeletedTrip(trip);
    if (trips.length === 1) onLastDeleted();
    announceAfterFocus(t('common.deletedItem', { name: trip.name }));
  }

  if (loadStatus === 'failed') {
    const action = { label: t('common.retry'), onPress: () => void loadRecords() };
    return <Banner icon="alert-circle-outline" title={t('trips.loadFailed')} action={action} />;
  }
  if (trips.length === 0) return null;
  return (
    <>
      <SectionHeading ref={headingRef} title={t('trips.title')} />
      {trips.map((trip) => (
        <SavedTripCard
          key={trip.id}
          trip={trip}
          onOpen={() => onOpen(trip)}
          onRename={(name) => updateRecord(trip.id, (record) => ({ ...record, name }))}
          onDelete={() => void deleteTrip(trip)}
        />
      ))}
    </>
  );
}

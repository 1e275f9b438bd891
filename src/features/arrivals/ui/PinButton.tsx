import type { ReactElement } from 'react';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { includesService, toggleService } from '../../../entities/route/model/serviceNumber';
import { getSpokenServiceNumber } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncer } from '../../../shared/speech/AnnouncerContext';
import { IconButton } from '../../../shared/ui/IconButton';

interface PinButtonProps {
  favourite: Favourite;
  serviceNo: string;
}

export function PinButton({ favourite, serviceNo }: PinButtonProps): ReactElement {
  const announcer = useAnnouncer();
  const updateRecord = useFavouriteStore((state) => state.updateRecord);
  const isPinned = includesService(favourite.pinnedServices, serviceNo);
  const service = getSpokenServiceNumber(serviceNo);

  async function togglePin(): Promise<void> {
    const isSaved = await updateRecord(favourite.id, (record) => ({
      ...record,
      pinnedServices: toggleService(record.pinnedServices, serviceNo),
    }));
    if (isSaved)
      announcer.announce(
        t(isPinned ? 'arrivals.spoken.unpinned' : 'arrivals.spoken.pinned', { service }),
      );
  }

  return (
    <IconButton
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      variant={isPinned ? 'primary' : 'secondary'}
      spokenLabel={t(isPinned ? 'arrivals.spoken.unpin' : 'arrivals.spoken.pin', { service })}
      onPress={() => void togglePin()}
    />
  );
}

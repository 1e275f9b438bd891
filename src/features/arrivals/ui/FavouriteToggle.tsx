import type { ReactElement } from 'react';
import { isCustomized, type Favourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { useAddFavourite } from '../../../entities/favourite/store/useAddFavourite';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getStopName } from '../../../entities/stop/model/stopName';
import { t } from '../../../shared/i18n/translate';
import { useAnnounceAfterFocus } from '../../../shared/speech/useAnnounceAfterFocus';
import { DeleteDialog } from '../../../shared/ui/DeleteDialog';
import { ToolbarButton } from '../../../shared/ui/ToolbarButton';
import { useDialog } from '../../../shared/ui/useDialog';

interface FavouriteToggleProps {
  stopCode: string;
  stop: BusStop | undefined;
  favourite: Favourite | undefined;
}

export function FavouriteToggle({ stopCode, stop, favourite }: FavouriteToggleProps): ReactElement {
  const announceAfterFocus = useAnnounceAfterFocus();
  const addFavourite = useAddFavourite();
  const deleteRecord = useFavouriteStore((state) => state.deleteRecord);
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();
  const { name, spokenName } = getStopName(stopCode, stop);
  const labelKey = favourite ? 'saved' : 'save';

  async function removeFavourite({ id }: Favourite): Promise<void> {
    if (await deleteRecord(id))
      announceAfterFocus(t('favourites.spoken.removed', { name: spokenName }));
  }

  function toggleFavourite(): void {
    if (!favourite) void addFavourite(stopCode, spokenName);
    else if (isCustomized(favourite)) openDialog();
    else void removeFavourite(favourite);
  }

  return (
    <>
      <ToolbarButton
        ref={triggerRef}
        label={t(`arrivals.${labelKey}`)}
        spokenLabel={t(`arrivals.spoken.${labelKey}`)}
        icon={favourite ? 'star' : 'star-outline'}
        onPress={toggleFavourite}
      />
      {isDialogOpen && favourite && (
        <DeleteDialog
          title={t('common.deleteItemQuestion', { name: favourite.label ?? name })}
          spokenTitle={t('common.deleteItemQuestion', { name: favourite.label ?? spokenName })}
          message={t('favourites.deleteMessage')}
          onConfirm={() => void removeFavourite(favourite)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

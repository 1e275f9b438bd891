import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useArrivalStore } from '../../../entities/arrival/store/arrivalStore';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { useSettingsStore } from '../../../entities/settings/store/settingsStore';
import { useTripStore } from '../../../entities/trip/store/tripStore';
import { t } from '../../../shared/i18n/translate';
import { useNoticeStore } from '../../../shared/notice/noticeStore';
import { Button } from '../../../shared/ui/Button';
import { DeleteDialog } from '../../../shared/ui/DeleteDialog';
import { useDialog } from '../../../shared/ui/useDialog';

/** Deletes everything that the rider made. The public stop data stays, so the app works offline. */
export function DeleteDataButton(): ReactElement {
  const tabNavigation = useNavigation().getParent();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const clearFavourites = useFavouriteStore((state) => state.clearRecords);
  const clearTrips = useTripStore((state) => state.clearRecords);
  const clearArrivals = useArrivalStore((state) => state.clearArrivals);
  const resetSettings = useSettingsStore((state) => state.resetSettings);
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();

  /** The other tabs may still show a search, a stop or a trip. */
  function resetOtherTabs(): void {
    tabNavigation?.dispatch(({ routes, index }) =>
      CommonActions.reset({
        routes: routes.slice(index, index + 1).map(({ key, name }) => ({ key, name })),
      }),
    );
  }

  async function deleteAllData(): Promise<void> {
    resetOtherTabs();
    clearArrivals();
    const isDeleted = (await clearFavourites()) && (await clearTrips()) && (await resetSettings());
    if (isDeleted) showNotice({ text: t('settings.deleteAll.done'), tone: 'success' });
  }

  return (
    <>
      <Button
        ref={triggerRef}
        label={t('settings.deleteAll.action')}
        icon="trash-outline"
        variant="danger"
        onPress={openDialog}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={() => void deleteAllData()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

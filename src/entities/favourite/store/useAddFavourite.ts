import { t } from '../../../shared/i18n/translate';
import { useNoticeStore } from '../../../shared/notice/noticeStore';
import { useServices } from '../../../shared/services/ServicesContext';
import { useAnnounceAfterFocus } from '../../../shared/speech/useAnnounceAfterFocus';
import { appendFavourite, MAX_FAVOURITE_COUNT, type Favourite } from '../model/favourite';
import { useFavouriteStore } from './favouriteStore';

/** Returns a function that saves a stop, tells the rider the outcome, and resolves to whether it did. */
export function useAddFavourite(): (stopCode: string, spokenName: string) => Promise<boolean> {
  const { system } = useServices();
  const announceAfterFocus = useAnnounceAfterFocus();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const isFull = useFavouriteStore((state) => state.records.length >= MAX_FAVOURITE_COUNT);
  const updateRecords = useFavouriteStore((state) => state.updateRecords);

  return async (stopCode, spokenName) => {
    if (isFull) {
      showNotice({ text: t('favourites.limit', { limit: MAX_FAVOURITE_COUNT }), tone: 'warning' });
      return false;
    }
    const favourite: Favourite = {
      id: system.createUuid(),
      stopCode,
      label: null,
      pinnedServices: [],
      createdAt: new Date().toISOString(),
    };
    const isSaved = await updateRecords((favourites) => appendFavourite(favourites, favourite));
    if (isSaved) announceAfterFocus(t('favourites.spoken.added', { name: spokenName }));
    return isSaved;
  };
}

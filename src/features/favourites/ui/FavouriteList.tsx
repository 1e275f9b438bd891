import type { FlashListRef } from '@shopify/flash-list';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { useFocusRequest } from '../../../shared/hooks/useFocusRequest';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { useNoticeStore } from '../../../shared/notice/noticeStore';
import { Button } from '../../../shared/ui/Button';
import { CardList } from '../../../shared/ui/CardList';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { FavouriteArrivals } from './FavouriteArrivals';
import { FavouriteCard } from './FavouriteCard';
import { FavouriteEditControls } from './FavouriteEditControls';
import { useFailureAnnouncement } from './useFailureAnnouncement';

export function FavouriteList({ navigation, route }: StackScreenProps<'Favourites'>): ReactElement {
  const favourites = useFavouriteStore((state) => state.records);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [isEditing, setIsEditing] = useState(false);
  // Cards share one queue, so a long list sends one request at a time.
  const [scheduleRequest] = useState(() => pLimit(1));
  const listRef = useRef<FlashListRef<Favourite>>(null);
  const { requestFocus, getFocusRequest } = useFocusRequest<string>();
  useFailureAnnouncement(favourites);

  const revealFavourite = useEffectEvent((stopCode: string) => {
    const index = favourites.findIndex((favourite) => favourite.stopCode === stopCode);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    requestFocus(stopCode);
    if (route.params?.isDuplicate) showNotice({ text: t('favourites.duplicate'), tone: 'warning' });
  });

  // Each request creates a new `params` object, so the same stop can be revealed twice.
  useEffect(() => {
    const stopCode = route.params?.focusStopCode;
    if (!stopCode) return;
    // The list lays out a new or moved card in the next frame.
    const frameId = requestAnimationFrame(() => revealFavourite(stopCode));
    return () => cancelAnimationFrame(frameId);
  }, [route.params]);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setIsEditing(false);
        navigation.replaceParams({});
      }),
    [navigation],
  );

  const header = (
    <ScreenHeader
      title={t('favourites.title')}
      subtitle={t('favourites.savedCount', { count: favourites.length })}
      takesFocus={!route.params?.focusStopCode}
    >
      <Button
        label={t(isEditing ? 'common.done' : 'favourites.edit')}
        spokenLabel={t(isEditing ? 'favourites.spoken.done' : 'favourites.spoken.edit')}
        icon={isEditing ? 'checkmark' : 'create-outline'}
        variant={isEditing ? 'primary' : 'secondary'}
        isCompact
        onPress={() => setIsEditing(!isEditing)}
      />
    </ScreenHeader>
  );

  return (
    <Screen>
      <CardList
        ref={listRef}
        data={favourites}
        keyExtractor={(favourite) => favourite.id}
        renderItem={({ item: favourite, index }) => (
          <FavouriteCard
            favourite={favourite}
            focusRequest={getFocusRequest(favourite.stopCode)}
            onPress={() => navigation.navigate('StopDetail', { stopCode: favourite.stopCode })}
          >
            {isEditing ? (
              <FavouriteEditControls
                // FlashList recycles cards, and a dialog's state must not pass to another favourite.
                key={favourite.id}
                favourite={favourite}
                index={index}
                onFocusStop={(focusStopCode) => navigation.replaceParams({ focusStopCode })}
              />
            ) : (
              <FavouriteArrivals favourite={favourite} scheduleRequest={scheduleRequest} />
            )}
          </FavouriteCard>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            label={t('favourites.add')}
            icon="add"
            variant="secondary"
            onPress={() => navigation.navigate('AddFavourite')}
          />
        }
      />
    </Screen>
  );
}

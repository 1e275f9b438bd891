import type { ReactElement } from 'react';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { FavouriteList } from './FavouriteList';

export function FavouritesScreen({
  navigation,
  route,
}: StackScreenProps<'Favourites'>): ReactElement {
  const hasFavourites = useFavouriteStore((state) => state.records.length > 0);
  const loadStatus = useFavouriteStore((state) => state.loadStatus);
  const loadRecords = useFavouriteStore((state) => state.loadRecords);

  if (hasFavourites) return <FavouriteList navigation={navigation} route={route} />;
  return (
    <ScrollScreen>
      <ScreenHeader title={t('favourites.title')} />
      {loadStatus === 'loading' && <SkeletonCards label={t('favourites.loading')} />}
      {loadStatus === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('favourites.loadFailed')}
          message={t('favourites.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void loadRecords() }}
        />
      )}
      {loadStatus === 'ready' && (
        <EmptyState
          icon="star-outline"
          title={t('favourites.empty')}
          action={{
            label: t('favourites.add'),
            onPress: () => navigation.navigate('AddFavourite'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { findFavourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { useAddFavourite } from '../../../entities/favourite/store/useAddFavourite';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { NetworkPending } from '../../../entities/network/ui/NetworkPending';
import { StopSearchResults } from '../../../entities/network/ui/StopSearchResults';
import { useStopSearch } from '../../../entities/network/ui/useStopSearch';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { SearchField } from '../../../shared/ui/SearchField';
import { StateMessage } from '../../../shared/ui/StateMessage';
import { Toolbar } from '../../../shared/ui/Toolbar';

export function AddFavouriteScreen({ navigation }: StackScreenProps<'AddFavourite'>): ReactElement {
  const network = useNetworkStore((state) => state.network);
  const favourites = useFavouriteStore((state) => state.records);
  const addFavourite = useAddFavourite();

  async function saveStop(stop: BusStop): Promise<void> {
    const isDuplicate = findFavourite(favourites, stop.code) !== undefined;
    const isSaved = isDuplicate || (await addFavourite(stop.code, getSpokenName(stop.description)));
    if (isSaved) navigation.popTo('Favourites', { focusStopCode: stop.code, isDuplicate });
  }

  const selectStop = (stop: BusStop): void => void saveStop(stop);
  const search = useStopSearch(network, selectStop);

  function renderContent(): ReactElement {
    if (!network) return <NetworkPending />;
    if (search.hasQuery)
      return <StopSearchResults network={network} search={search} onSelect={selectStop} />;
    return (
      <StateMessage
        icon="search"
        title={t('favourites.addPrompt')}
        message={t('favourites.addPromptMessage')}
      />
    );
  }

  return (
    <ScrollScreen>
      <Toolbar />
      <ScreenHeader title={t('favourites.add')} />
      {network && (
        <SearchField
          query={search.query}
          onQueryChange={search.setQuery}
          onSubmit={search.submitQuery}
        />
      )}
      {renderContent()}
    </ScrollScreen>
  );
}

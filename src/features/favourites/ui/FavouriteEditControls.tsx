import type { ReactElement } from 'react';
import { View } from 'react-native';
import { moveFavourite, type Favourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { t } from '../../../shared/i18n/translate';
import { useAnnounceAfterFocus } from '../../../shared/speech/useAnnounceAfterFocus';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { Divider } from '../../../shared/ui/Divider';
import { IconButton } from '../../../shared/ui/IconButton';
import { layout } from '../../../shared/ui/layout';
import { RenameButton } from '../../../shared/ui/RenameButton';
import { useFavouriteStop } from './useFavouriteStop';

interface FavouriteEditControlsProps {
  favourite: Favourite;
  index: number;
  /** Called with the stop that should take focus after a change, if any is left. */
  onFocusStop: (stopCode: string | undefined) => void;
}

export function FavouriteEditControls({
  favourite,
  index,
  onFocusStop,
}: FavouriteEditControlsProps): ReactElement {
  const announceAfterFocus = useAnnounceAfterFocus();
  const {
    records: favourites,
    updateRecords,
    updateRecord,
    deleteRecord,
  } = useFavouriteStore((state) => state);
  const { stop, name, spokenName } = useFavouriteStop(favourite);

  async function moveByOffset(offset: -1 | 1): Promise<void> {
    if (!(await updateRecords((records) => moveFavourite(records, favourite.id, offset)))) return;
    onFocusStop(favourite.stopCode);
    const position = index + offset + 1;
    announceAfterFocus(
      t('favourites.spoken.moved', { name: spokenName, position, total: favourites.length }),
    );
  }

  function renameFavourite(newName: string): Promise<boolean> {
    const label = newName === stop?.description ? null : newName;
    return updateRecord(favourite.id, (record) => ({ ...record, label }));
  }

  async function deleteFavourite(): Promise<void> {
    if (!(await deleteRecord(favourite.id))) return;
    onFocusStop((favourites[index + 1] ?? favourites[index - 1])?.stopCode);
    announceAfterFocus(t('common.deletedItem', { name: spokenName }));
  }

  return (
    <>
      <Divider />
      <View style={layout.spread}>
        <View style={layout.row}>
          <IconButton
            icon="arrow-up"
            spokenLabel={t('favourites.spoken.moveUp', { name: spokenName })}
            disabled={index === 0}
            onPress={() => void moveByOffset(-1)}
          />
          <IconButton
            icon="arrow-down"
            spokenLabel={t('favourites.spoken.moveDown', { name: spokenName })}
            disabled={index === favourites.length - 1}
            onPress={() => void moveByOffset(1)}
          />
        </View>
        <View style={layout.row}>
          <RenameButton
            name={name}
            spokenName={spokenName}
            dialogTitle={t('favourites.renameTitle')}
            onRename={renameFavourite}
          />
          <DeleteButton
            name={name}
            spokenName={spokenName}
            dialogMessage={t('favourites.deleteMessage')}
            onDelete={() => void deleteFavourite()}
          />
        </View>
      </View>
    </>
  );
}

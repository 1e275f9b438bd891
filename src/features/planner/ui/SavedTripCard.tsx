import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import type { SavedTrip } from '../../../entities/trip/model/savedTrip';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { layout } from '../../../shared/ui/layout';
import { RenameButton } from '../../../shared/ui/RenameButton';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { Touchable } from '../../../shared/ui/Touchable';

interface SavedTripCardProps {
  trip: SavedTrip;
  onOpen: () => void;
  onRename: (name: string) => Promise<boolean>;
  onDelete: () => void;
}

export function SavedTripCard({
  trip,
  onOpen,
  onRename,
  onDelete,
}: SavedTripCardProps): ReactElement {
  const { isStacked } = useTheme();
  const { name, originLabel, destLabel } = trip;
  const spokenRoute = t('trips.route', {
    origin: getSpokenName(originLabel),
    destination: getSpokenName(destLabel),
  });

  return (
    <Card style={!isStacked && layout.row}>
      <Touchable
        spokenLabel={joinSentences([name, spokenRoute])}
        accessibilityHint={t('trips.spoken.openHint')}
        onPress={onOpen}
        style={!isStacked && layout.fill}
      >
        <AppText variant="heading">{name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('trips.route', { origin: originLabel, destination: destLabel })}
        </AppText>
      </Touchable>
      <View style={layout.tightRow}>
        <RenameButton name={name} dialogTitle={t('trips.renameTitle')} onRename={onRename} />
        <DeleteButton name={name} dialogMessage={t('trips.deleteMessage')} onDelete={onDelete} />
      </View>
    </Card>
  );
}

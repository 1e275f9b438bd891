import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ResultCount } from '../../../entities/network/ui/StopSearchResults';
import { getStationLineIds } from '../../../entities/rail/model/railLines';
import { getStationLabel, type RailStation } from '../../../entities/rail/model/railStations';
import { formatList, joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { TouchableCard } from '../../../shared/ui/Card';
import { layout } from '../../../shared/ui/layout';
import { LineChip } from './RideChip';

function getSpokenStation(station: RailStation): string {
  const lineNames = getStationLineIds(station).map((lineId) => t(`planner.lines.${lineId}`));
  return joinSentences([getStationLabel(station), formatList(lineNames, 'and')]);
}

interface StationResultsProps {
  stations: readonly RailStation[];
  query: string;
  onSelect: (station: RailStation) => void;
}

export function StationResults({ stations, query, onSelect }: StationResultsProps): ReactElement {
  return (
    <>
      <ResultCount text={t('planner.stationCount', { count: stations.length })} query={query} />
      {stations.map((station) => (
        <TouchableCard
          key={station.name}
          spokenLabel={getSpokenStation(station)}
          onPress={() => onSelect(station)}
          style={layout.tightStack}
        >
          <AppText variant="heading">{getStationLabel(station)}</AppText>
          <View style={layout.wrap}>
            {getStationLineIds(station).map((lineId) => (
              <LineChip key={lineId} lineId={lineId} />
            ))}
          </View>
        </TouchableCard>
      ))}
    </>
  );
}

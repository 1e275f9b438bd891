import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../shared/config/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { layout } from '../../../shared/ui/layout';
import { Minutes } from '../../../shared/ui/Minutes';
import { Touchable } from '../../../shared/ui/Touchable';
import { formatItineraryFacts, getSpokenSummary } from '../model/itineraryText';
import type { BusLeg, Itinerary, Leg } from '../model/planner';
import { LegTimeline } from './LegTimeline';
import { RideChip } from './RideChip';

function LegOverview({ legs }: { legs: readonly Leg[] }): ReactElement {
  return (
    <View style={[layout.wrap, styles.overview]}>
      {legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          {legIndex > 0 && <Icon name="chevron-forward" color="textSecondary" size={16} />}
          {leg.mode === 'walk' ? <Icon name="walk" size={24} /> : <RideChip leg={leg} />}
        </Fragment>
      ))}
    </View>
  );
}

interface ItineraryCardProps {
  itinerary: Itinerary;
  isInitiallyExpanded: boolean;
  onOpenBusLeg: (leg: BusLeg) => void;
}

export function ItineraryCard({
  itinerary,
  isInitiallyExpanded,
  onOpenBusLeg,
}: ItineraryCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card accentColor={isExpanded ? 'primary' : undefined} style={styles.card}>
      <Touchable
        spokenLabel={getSpokenSummary(itinerary)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={[layout.spread, styles.header]}>
          <Minutes minutes={itinerary.totalMin} isApproximate />
          <AppText variant="secondary" color="textSecondary" style={layout.shrink}>
            {formatItineraryFacts(itinerary)}
          </AppText>
        </View>
        {!isExpanded && <LegOverview legs={itinerary.legs} />}
      </Touchable>
      {isExpanded && <LegTimeline legs={itinerary.legs} onOpenBusLeg={onOpenBusLeg} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.small },
  header: { alignContent: 'center', rowGap: 0, minHeight: SIZES.minTarget },
  overview: { columnGap: SPACING.tiny, paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
});

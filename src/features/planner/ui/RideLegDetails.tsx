import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { SIZES, SPACING } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { DisclosureRow } from '../../../shared/ui/DisclosureRow';
import { Icon } from '../../../shared/ui/Icon';
import { layout } from '../../../shared/ui/layout';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { Touchable } from '../../../shared/ui/Touchable';
import { getSpokenRide, getSpokenRideName } from '../model/itineraryText';
import type { BusLeg, RideLeg } from '../model/planner';
import { RideChip } from './RideChip';

function RideDirections({ leg }: { leg: RideLeg }): ReactElement {
  const stops = t('planner.stops', { count: leg.stopNames.length });
  return (
    <>
      <View style={[layout.wrap, styles.title]}>
        <RideChip leg={leg} />
        <AppText variant="label" style={layout.shrink}>
          {t('planner.rideLength', { stops, minutes: leg.minutes })}
        </AppText>
      </View>
      {leg.waitMinutes > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('planner.wait', { minutes: leg.waitMinutes })}
        </AppText>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('planner.board', { place: leg.fromName })}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('planner.towards', { place: leg.towardsName })}
      </AppText>
      <AppText variant="secondaryBold">{t('planner.alight', { place: leg.toName })}</AppText>
    </>
  );
}

function RideStopList({ leg }: { leg: RideLeg }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const labelKey = isExpanded ? 'hideStops' : 'showStops';
  return (
    <>
      <Touchable
        spokenLabel={t(`planner.spoken.${labelKey}`, { ride: getSpokenRideName(leg) })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.tightRow, styles.toggle]}
      >
        <AppText variant="secondaryBold" color="primary">
          {t(`planner.${labelKey}`)}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" size={18} />
      </Touchable>
      {isExpanded &&
        leg.stopNames.map((stopName, stopIndex) => (
          <AppText
            key={stopIndex}
            variant="secondary"
            aria-label={t('planner.spoken.stop', {
              position: stopIndex + 1,
              place: getSpokenName(stopName),
            })}
            style={styles.stop}
          >
            {t('planner.numberedStop', { position: stopIndex + 1, place: stopName })}
          </AppText>
        ))}
    </>
  );
}

interface RideLegDetailsProps {
  leg: RideLeg;
  onOpenBusLeg: (leg: BusLeg) => void;
}

export function RideLegDetails({ leg, onOpenBusLeg }: RideLegDetailsProps): ReactElement {
  return (
    <>
      {leg.mode === 'bus' ? (
        <Touchable
          spokenLabel={getSpokenRide(leg)}
          accessibilityHint={t('planner.spoken.busHint')}
          onPress={() => onOpenBusLeg(leg)}
        >
          <DisclosureRow>
            <RideDirections leg={leg} />
          </DisclosureRow>
        </Touchable>
      ) : (
        <SpokenGroup spokenLabel={getSpokenRide(leg)}>
          <RideDirections leg={leg} />
        </SpokenGroup>
      )}
      {leg.stopNames.length > 1 && <RideStopList leg={leg} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: SPACING.tiny, marginBottom: SPACING.tiny },
  toggle: { minHeight: SIZES.minTarget },
  stop: { paddingVertical: SPACING.tiny },
});

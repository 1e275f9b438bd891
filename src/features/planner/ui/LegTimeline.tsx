import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { formatDistance } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { TimelineRow } from '../../../shared/ui/TimelineRow';
import { getSpokenWalk } from '../model/itineraryText';
import type { BusLeg, Leg, WalkLeg } from '../model/planner';
import { getLegColor } from './legColors';
import { RideLegDetails } from './RideLegDetails';

function WalkLegDetails({ leg }: { leg: WalkLeg }): ReactElement {
  return (
    <SpokenGroup spokenLabel={getSpokenWalk(leg)}>
      <AppText variant="label">
        {t('planner.walk', { distance: formatDistance(leg.distanceMetres), minutes: leg.minutes })}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('planner.walkTo', { place: leg.toName })}
      </AppText>
    </SpokenGroup>
  );
}

interface LegTimelineProps {
  legs: readonly Leg[];
  onOpenBusLeg: (leg: BusLeg) => void;
}

export function LegTimeline({ legs, onOpenBusLeg }: LegTimelineProps): ReactElement {
  const legColors = legs.map(getLegColor);
  const lastLeg = legs.at(-1);

  return (
    <View>
      {legs.map((leg, legIndex) => (
        <TimelineRow
          key={legIndex}
          dotColor={getLegColor(leg)}
          incomingColor={legColors[legIndex - 1] ?? null}
          outgoingColor={getLegColor(leg)}
        >
          {leg.mode === 'walk' ? (
            <WalkLegDetails leg={leg} />
          ) : (
            <RideLegDetails leg={leg} onOpenBusLeg={onOpenBusLeg} />
          )}
        </TimelineRow>
      ))}
      {lastLeg && (
        <TimelineRow dotColor="text" incomingColor={getLegColor(lastLeg)} outgoingColor={null}>
          <SpokenGroup
            spokenLabel={t('planner.spoken.arrive', { place: getSpokenName(lastLeg.toName) })}
          >
            <AppText variant="heading">{lastLeg.toName}</AppText>
          </SpokenGroup>
        </TimelineRow>
      )}
    </View>
  );
}

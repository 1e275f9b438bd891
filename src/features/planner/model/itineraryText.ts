import { getSpokenName } from '../../../entities/stop/model/spokenName';
import {
  formatDistance,
  getSpokenDistance,
  getSpokenMinutes,
  getSpokenServiceNumber,
  joinClauses,
  joinDetails,
  joinSentences,
} from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { Itinerary, RideLeg, WalkLeg } from './planner';

function getRides({ legs }: Itinerary): RideLeg[] {
  return legs.filter((leg) => leg.mode !== 'walk');
}

function getWalkMetres({ legs }: Itinerary): number {
  return legs.reduce((total, leg) => total + (leg.mode === 'walk' ? leg.distanceMetres : 0), 0);
}

function formatChanges(rideCount: number): string {
  if (rideCount === 0) return t('planner.walkOnly');
  return rideCount === 1 ? t('planner.direct') : t('planner.changes', { count: rideCount - 1 });
}

/** "1 change · 180 m walk" */
export function formatItineraryFacts(itinerary: Itinerary): string {
  const walkMetres = getWalkMetres(itinerary);
  return joinDetails([
    formatChanges(getRides(itinerary).length),
    walkMetres > 0 && t('planner.walkTotal', { distance: formatDistance(walkMetres) }),
  ]);
}

/** "bus 12" or "the East West Line" */
export function getSpokenRideName(leg: RideLeg): string {
  return leg.mode === 'bus'
    ? t('planner.spoken.bus', { service: getSpokenServiceNumber(leg.serviceOrLine) })
    : t('planner.spoken.line', { line: t(`planner.lines.${leg.serviceOrLine}`) });
}

/** "About 37 minutes: bus 12, then the East West Line, 1 change, 180 metres of walking." */
export function getSpokenSummary(itinerary: Itinerary): string {
  const rides = getRides(itinerary);
  const walkMetres = getWalkMetres(itinerary);
  const details = joinClauses([
    rides.map(getSpokenRideName).join(t('planner.spoken.rideSeparator')),
    formatChanges(rides.length).toLowerCase(),
    walkMetres > 0 && t('planner.spoken.walking', { distance: getSpokenDistance(walkMetres) }),
  ]);
  return t('planner.spoken.summary', { duration: getSpokenMinutes(itinerary.totalMin), details });
}

export function getSpokenWalk(leg: WalkLeg): string {
  return t('planner.spoken.walk', {
    distance: getSpokenDistance(leg.distanceMetres),
    place: getSpokenName(leg.toName),
    duration: getSpokenMinutes(leg.minutes),
  });
}

export function getSpokenRide(leg: RideLeg): string {
  return joinSentences([
    t('planner.spoken.ride', {
      ride: getSpokenRideName(leg),
      place: getSpokenName(leg.fromName),
      towards: getSpokenName(leg.towardsName),
    }),
    leg.waitMinutes > 0 &&
      t('planner.spoken.wait', { duration: getSpokenMinutes(leg.waitMinutes) }),
    t('planner.spoken.alight', {
      stops: t('planner.stops', { count: leg.stopNames.length }),
      place: getSpokenName(leg.toName),
      duration: getSpokenMinutes(leg.minutes),
    }),
  ]);
}

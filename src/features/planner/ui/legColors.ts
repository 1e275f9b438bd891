import type { RailLineId } from '../../../entities/rail/model/railLines';
import type { ColorName } from '../../../shared/config/theme';
import type { Leg } from '../model/planner';

export const LINE_COLORS: Record<RailLineId, ColorName> = {
  NSL: 'northSouthLine',
  EWL: 'eastWestLine',
  NEL: 'northEastLine',
  CCL: 'circleLine',
  DTL: 'downtownLine',
  TEL: 'thomsonEastCoastLine',
};

export function getLegColor(leg: Leg): ColorName {
  if (leg.mode === 'mrt') return LINE_COLORS[leg.serviceOrLine];
  return leg.mode === 'bus' ? 'primary' : 'outline';
}

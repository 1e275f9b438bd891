import type { OcrResult } from '../../../shared/services/camera';
import type { Reading } from './detection';
import type { ExclusionZone } from './geometry';
import { removeIncidentalNumbers } from './incidentalNumbers';
import { parseLineText } from './lineText';
import type { ServiceList } from './serviceList';
import { findPoleZones, removePoleReadings } from './stopPole';

export interface Extraction {
  readings: readonly Reading[];
  /** Found in this frame alone, without `recentPoleZones`. */
  poleZones: readonly ExclusionZone[];
}

/**
 * The numbers in `frame` that may be on a bus's display. `recentPoleZones`, from earlier frames,
 * identify the pole when blur or an obstruction leaves only one of its numbers legible.
 */
export function extractServiceNumbers(
  frame: OcrResult,
  knownServices: ServiceList,
  recentPoleZones: readonly ExclusionZone[],
): Extraction {
  const candidates = frame.lines.flatMap(({ text, box }) => {
    const serviceNo = parseLineText(text, knownServices);
    return serviceNo ? [{ serviceNo, box }] : [];
  });
  const poleZones = findPoleZones(frame.lines, candidates);
  const offPoleReadings = removePoleReadings(candidates, [...recentPoleZones, ...poleZones]);
  return { readings: removeIncidentalNumbers(offPoleReadings, frame), poleZones };
}

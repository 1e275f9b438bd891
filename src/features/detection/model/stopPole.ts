import type { OcrLine } from '../../../shared/services/camera';
import type { Reading } from './detection';
import { createZone, isInZone, type ExclusionZone, type ZoneShape } from './geometry';

/** Five digits, also beside the stop's name or icons read as characters. */
const STOP_CODE = /(?:^|\s)B?\d{5}(?!\d)/;
/**
 * Several services in one line, with spaces ("14 74 74e") or without ("147474e"). A line of under
 * 5 characters is more likely one misread number, such as "2931" for 293T.
 */
const GRID_ROW = /^(?=.{5})\d+(?:(?:[A-Z]?[ ,|]+|[A-Z])\d+)*[A-Z]?$/i;

/** The pole's text has one size, so a much taller number beside it is on a bus. */
const HEIGHT_LIMIT = 1.6;
/** The stop's name lies between its code and the grid. */
const STOP_CODE_ZONE: ZoneShape = { above: 0, below: 5, horizontal: 1, heightLimit: HEIGHT_LIMIT };
const GRID_ZONE: ZoneShape = { above: 1, below: 1, horizontal: 1, heightLimit: HEIGHT_LIMIT };

/** Two adjacent numbers may be two buses. */
const MIN_GRID_CELL_COUNT = 3;

function findLineZones({ text, box }: OcrLine): ExclusionZone[] {
  if (STOP_CODE.test(text)) return [createZone(box, STOP_CODE_ZONE)];
  return GRID_ROW.test(text) ? [createZone(box, GRID_ZONE)] : [];
}

/** Finds a grid whose cells were read as separate lines, even with its code out of view. */
function findGridCellZones(readings: readonly Reading[]): ExclusionZone[] {
  return readings.flatMap((reading) => {
    const zone = createZone(reading.box, GRID_ZONE);
    const minHeight = reading.box.height / HEIGHT_LIMIT;
    const cells = readings.filter(({ box }) => box.height > minHeight && isInZone(box, zone));
    const cellCount = new Set(cells.map(({ serviceNo }) => serviceNo)).size;
    return cellCount >= MIN_GRID_CELL_COUNT ? [zone] : [];
  });
}

/** The regions of one frame that show a stop's pole: a five-digit code over a grid of services. */
export function findPoleZones(
  lines: readonly OcrLine[],
  readings: readonly Reading[],
): ExclusionZone[] {
  return [...lines.flatMap(findLineZones), ...findGridCellZones(readings)];
}

/** Removes the readings in `poleZones`, then their neighbours, to cover a grid of any length. */
export function removePoleReadings(
  readings: readonly Reading[],
  poleZones: readonly ExclusionZone[],
): Reading[] {
  const remainingReadings = new Set(readings);
  const pendingZones = [...poleZones];
  for (let zone = pendingZones.pop(); zone; zone = pendingZones.pop()) {
    for (const reading of remainingReadings) {
      if (!isInZone(reading.box, zone)) continue;
      remainingReadings.delete(reading);
      pendingZones.push({ ...createZone(reading.box, GRID_ZONE), heightLimit: zone.heightLimit });
    }
  }
  return [...remainingReadings];
}

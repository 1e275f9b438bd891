import type { OcrLine, OcrResult } from '../../../shared/services/camera';
import type { Reading } from './detection';
import { createZone, isInZone, type ExclusionZone, type ZoneShape } from './geometry';
import { isLabel } from './labelledNumbers';

const PLATE = /^\W?[A-Z]{1,4} ?\d{1,4} ?[A-Z]{1,4}\W?$/;

/**
 * The body of a vehicle, which carries fleet numbers and stickers. Both zones end at about eye
 * level, and the display of a more distant bus always appears above eye level.
 */
const AROUND_PLATE_ZONE: ZoneShape = { above: 7, below: 2, horizontal: 8, heightLimit: 1 };
const BELOW_DISPLAY_ZONE: ZoneShape = { above: -4.5, below: 10, horizontal: 7, heightLimit: 0.7 };

/** A label can be a separate, smaller line, such as "Blk" above "123". */
const LABEL_ZONE: ZoneShape = { above: 0, below: 1, horizontal: 1, heightLimit: 3 };

const MIN_HEIGHT_FRACTION = 0.02;
/** Text of this height is legible at any frame size. */
const LEGIBLE_HEIGHT_PX = 16;

function findLineZones({ text, box }: OcrLine): ExclusionZone[] {
  if (PLATE.test(text)) return [createZone(box, AROUND_PLATE_ZONE)];
  return isLabel(text) ? [createZone(box, LABEL_ZONE)] : [];
}

/** The tallest line always qualifies, so that a lone sign is accepted at any size. */
function getMinTextHeight({ width, height, lines }: OcrResult): number {
  const tallestLineHeight = lines.reduce((tallest, { box }) => Math.max(tallest, box.height), 0);
  return Math.min(
    MIN_HEIGHT_FRACTION * Math.min(width, height),
    LEGIBLE_HEIGHT_PX,
    tallestLineHeight,
  );
}

/** Removes small print, numbers on the body of a vehicle, and numbers next to a label. */
export function removeIncidentalNumbers(readings: readonly Reading[], frame: OcrResult): Reading[] {
  const minHeight = getMinTextHeight(frame);
  const zones = [
    ...frame.lines.flatMap(findLineZones),
    ...readings.map(({ box }) => createZone(box, BELOW_DISPLAY_ZONE)),
  ];
  return readings.filter(
    ({ box }) => box.height >= minHeight && !zones.some((zone) => isInZone(box, zone)),
  );
}

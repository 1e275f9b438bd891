import { normalizeServiceNumber } from '../../../entities/route/model/serviceNumber';
import { classifyService } from './classification';
import type { FrameReadings, Reading, StopServices } from './detection';
import { expandBox, hasOverlap, type Margins } from './geometry';
import { MIN_VOTE_COUNT, VOTE_WINDOW_SIZE } from './voting';

/** Allows for the movement of the bus and the camera between frames. */
const SAME_POSITION_MARGINS: Margins = { above: 1, below: 1, horizontal: 1 };

/** Whether dropping characters from `fullNumber` gives `fragment`: 47, 14 and 17 for 147. */
export function isFragmentOf(fragment: string, fullNumber: string): boolean {
  if (fragment.length >= fullNumber.length) return false;
  let matchedCount = 0;
  for (const character of fullNumber) {
    if (character === fragment[matchedCount]) matchedCount += 1;
  }
  return matchedCount === fragment.length;
}

/**
 * The numbers that `frames` contain in place of `reading`. A frame that has both numbers at that
 * position shows two displays, so it contributes nothing.
 */
function findAlternativeNumbers(reading: Reading, frames: readonly FrameReadings[]): string[] {
  const bounds = expandBox(reading.box, SAME_POSITION_MARGINS);
  return frames.flatMap(({ readings }) => {
    const nearbyNumbers = readings
      .filter(({ box }) => hasOverlap(box, bounds))
      .map(({ serviceNo }) => serviceNo);
    return nearbyNumbers.includes(reading.serviceNo) ? [] : nearbyNumbers;
  });
}

/** Whether `reading` is a fragment of a number that `frames` have at about the same position. */
export function isPartialReading(reading: Reading, frames: readonly FrameReadings[]): boolean {
  return findAlternativeNumbers(reading, frames).some((alternative) =>
    isFragmentOf(reading.serviceNo, alternative),
  );
}

/** Whether `frames` have `fragment` in place of `fullNumber` at any of that number's positions. */
export function wasReadAsFragment(
  fullNumber: string,
  fragment: string,
  frames: readonly FrameReadings[],
): boolean {
  if (!isFragmentOf(fragment, fullNumber)) return false;
  return frames
    .flatMap(({ readings }) => readings.filter(({ serviceNo }) => serviceNo === fullNumber))
    .some((reading) => findAlternativeNumbers(reading, frames).includes(fragment));
}

/** A misread (47 where 147 stops) must not tell the rider to let their own bus pass. */
export function getRequiredVoteCount(serviceNo: string, stopServices: StopServices | null): number {
  const mayBeMisread =
    classifyService(serviceNo, stopServices) === 'wrongBus' &&
    stopServices?.serviceNumbers.some((listed) =>
      isFragmentOf(serviceNo, normalizeServiceNumber(listed)),
    );
  return mayBeMisread ? VOTE_WINDOW_SIZE : MIN_VOTE_COUNT;
}

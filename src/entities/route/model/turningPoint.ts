import { getDistanceMetres, type Coordinates } from '../../../shared/utils/geo';

const MAX_BERTH_GAP_METRES = 200;

interface NamedStop extends Coordinates {
  name: string;
}

/** The berths of one interchange share a name, but may have different stop codes. */
function isSameStop(first: NamedStop, second: NamedStop): boolean {
  return first.name === second.name && getDistanceMetres(first, second) <= MAX_BERTH_GAP_METRES;
}

/** The farthest stop before the bus returns to the stop at `startIndex`; null if it never does. */
function findTurningIndex(stops: readonly NamedStop[], startIndex: number): number | null {
  const startStop = stops[startIndex];
  if (!startStop) throw new RangeError(`startIndex ${startIndex} is outside ${stops.length} stops`);
  const returnIndex = stops.findIndex(
    (stop, stopIndex) => stopIndex > startIndex + 1 && isSameStop(stop, startStop),
  );
  if (returnIndex === -1) return null;
  const distancesMetres = stops
    .slice(startIndex, returnIndex)
    .map((stop) => getDistanceMetres(startStop, stop));
  return startIndex + distancesMetres.indexOf(Math.max(...distancesMetres));
}

/**
 * The terminus does not tell two calls at one stop apart, nor the two halves of a loop service.
 * This names the turning point of such a loop, while it is still ahead of `boardingIndex`.
 */
export function findTurningPointName(
  stops: readonly NamedStop[],
  boardingIndex: number,
): string | null {
  const turningIndex = findTurningIndex(stops, boardingIndex) ?? findTurningIndex(stops, 0);
  if (turningIndex === null || turningIndex <= boardingIndex) return null;
  return stops[turningIndex]?.name ?? null;
}

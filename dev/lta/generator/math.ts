import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  const item = items[values.indexOf(Math.min(...values))];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  position: Coordinates,
): Item {
  return findMinimum(items, (item) => getDistanceMetres(item, position));
}

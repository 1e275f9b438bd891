import KDBush from 'kdbush';
import { getDistanceMetres, METRES_PER_DEGREE, type Coordinates } from './geo';

export interface Neighbour<Item> {
  item: Item;
  distanceMetres: number;
}

export interface SpatialIndex<Item> {
  /** Items within `radiusMetres` of `centre`, nearest first. */
  findWithin: (centre: Coordinates, radiusMetres: number) => Neighbour<Item>[];
}

export function createSpatialIndex<Item extends Coordinates>(
  items: readonly Item[],
): SpatialIndex<Item> {
  const tree = new KDBush(items.length);
  for (const item of items) tree.add(item.lng, item.lat);
  tree.finish();

  return {
    findWithin: (centre, radiusMetres) =>
      tree
        .within(centre.lng, centre.lat, radiusMetres / METRES_PER_DEGREE)
        .map((itemIndex) => items[itemIndex])
        .filter((item) => item !== undefined)
        .map((item) => ({ item, distanceMetres: getDistanceMetres(centre, item) }))
        .sort((first, second) => first.distanceMetres - second.distanceMetres),
  };
}

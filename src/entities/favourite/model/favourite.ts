import { z } from 'zod';
import { isStopCode } from '../../stop/model/busStop';

export const MAX_FAVOURITE_COUNT = 50;

/** Favourites are stored in the rider's order. */
export const favouriteSchema = z.object({
  id: z.string(),
  stopCode: z.string().refine(isStopCode),
  /** Null until the rider renames it, so that it follows LTA's name for the stop. */
  label: z.string().min(1).nullable(),
  pinnedServices: z.array(z.string()),
  createdAt: z.iso.datetime(),
});

export type Favourite = z.infer<typeof favouriteSchema>;

export function findFavourite(
  favourites: readonly Favourite[],
  stopCode: string,
): Favourite | undefined {
  return favourites.find((favourite) => favourite.stopCode === stopCode);
}

export function isCustomized({ label, pinnedServices }: Favourite): boolean {
  return label !== null || pinnedServices.length > 0;
}

/** Returns `favourites` unchanged when the stop is already saved or the list is full. */
export function appendFavourite(
  favourites: readonly Favourite[],
  favourite: Favourite,
): readonly Favourite[] {
  const isFull = favourites.length >= MAX_FAVOURITE_COUNT;
  return isFull || findFavourite(favourites, favourite.stopCode)
    ? favourites
    : [...favourites, favourite];
}

/** Returns `favourites` unchanged when the move would leave the list. */
export function moveFavourite(
  favourites: readonly Favourite[],
  id: string,
  offset: -1 | 1,
): readonly Favourite[] {
  const sourceIndex = favourites.findIndex((favourite) => favourite.id === id);
  const favourite = favourites[sourceIndex];
  const neighbour = favourites[sourceIndex + offset];
  if (!favourite || !neighbour) return favourites;

  const reordered = [...favourites];
  reordered[sourceIndex] = neighbour;
  reordered[sourceIndex + offset] = favourite;
  return reordered;
}

import { arrivals } from './arrivals';
import { common } from './common';
import { detection } from './detection';
import { favourites } from './favourites';
import { location } from './location';
import { nearby } from './nearby';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { search } from './search';
import { serviceRoute } from './serviceRoute';
import { settings } from './settings';
import { sync } from './sync';
import { trips } from './trips';

/** All text that riders see or hear. Keys under `spoken` are written for the ear. */
export const englishCatalogue = {
  arrivals,
  common,
  detection,
  favourites,
  location,
  nearby,
  onboarding,
  planner,
  search,
  serviceRoute,
  settings,
  sync,
  trips,
} as const;

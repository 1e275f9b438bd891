import { arrivalStates } from './arrivals';
import { detectionStates } from './detection';
import { favouriteStates } from './favourites';
import { nearbyStates } from './nearby';
import { plannerStates } from './planner';
import { settingsStates } from './settings';
import { syncStates } from './sync';

export const SCREEN_STATES = {
  ...syncStates,
  ...nearbyStates,
  ...arrivalStates,
  ...favouriteStates,
  ...detectionStates,
  ...plannerStates,
  ...settingsStates,
};

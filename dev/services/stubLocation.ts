import type { LocationFix, LocationService } from '../../src/shared/services/location';
import { useDevState, type Conditions } from '../devState';
import { createStubPermission } from './stubPermission';

const FIXES: Partial<Record<Conditions['location'], LocationFix>> = {
  victoriaStreet: { lat: 1.2971, lng: 103.8528, accuracyMetres: 10 },
  shentonWay: { lat: 1.2783, lng: 103.8499, accuracyMetres: 10 },
  atSea: { lat: 1.24, lng: 103.95, accuracyMetres: 10 },
  approximate: { lat: 1.2985, lng: 103.854, accuracyMetres: 2_000 },
};

export const stubLocation: LocationService = {
  ...createStubPermission('locationPermission'),
  isEnabled: () => Promise.resolve(useDevState.getState().location !== 'servicesOff'),
  // With no signal the promise never settles, as on a phone.
  getCurrentFix: () =>
    new Promise((resolve) => {
      const fix = FIXES[useDevState.getState().location];
      if (fix) resolve(fix);
    }),
};

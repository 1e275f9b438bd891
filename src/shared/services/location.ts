import type { Coordinates } from '../utils/geo';
import type { PermissionService } from './permission';

export interface LocationFix extends Coordinates {
  /** Radius of uncertainty, or null when the platform reports none. */
  accuracyMetres: number | null;
}

export interface LocationService extends PermissionService {
  /** Whether location services are switched on for the whole device. */
  isEnabled: () => Promise<boolean>;
  /** Has no timeout, and may never settle when there is no signal. */
  getCurrentFix: () => Promise<LocationFix>;
}

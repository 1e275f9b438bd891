import type { PermissionService } from '../../src/shared/services/permission';
import { logOutput, useDevState } from '../devState';

/** A permission whose prompt is always accepted. */
export function createStubPermission(
  name: 'cameraPermission' | 'locationPermission',
): PermissionService {
  return {
    getPermission: () => Promise.resolve(useDevState.getState()[name]),
    requestPermission() {
      if (useDevState.getState()[name] === 'undetermined') {
        logOutput('System', `Prompted for ${name}`);
        useDevState.setState({ [name]: 'granted' });
      }
      return Promise.resolve(useDevState.getState()[name]);
    },
  };
}

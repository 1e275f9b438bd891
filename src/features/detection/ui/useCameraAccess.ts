import { useEffect, useState } from 'react';
import { useIsAppActive } from '../../../shared/hooks/useAppState';
import type { CameraService } from '../../../shared/services/camera';
import type { PermissionStatus } from '../../../shared/services/permission';
import { useServices } from '../../../shared/services/ServicesContext';

export type CameraAccess = PermissionStatus | 'noCamera';

interface CameraAccessControls {
  /** Null until the first check finishes. */
  access: CameraAccess | null;
  requestAccess: () => void;
}

async function getCameraAccess(camera: CameraService): Promise<CameraAccess> {
  const hasCamera = await camera.hasCamera().catch(() => false);
  return hasCamera ? camera.getPermission() : 'noCamera';
}

/** Checks again each time the app becomes active, since permission can change while away. */
export function useCameraAccess(): CameraAccessControls {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    if (!isAppActive) return;
    void getCameraAccess(camera).then((newAccess) =>
      // Android reports a first refusal as undetermined when its prompt closes.
      setAccess((oldAccess) =>
        oldAccess === 'denied' && newAccess === 'undetermined' ? oldAccess : newAccess,
      ),
    );
  }, [camera, isAppActive]);

  return { access, requestAccess: () => void camera.requestPermission().then(setAccess) };
}

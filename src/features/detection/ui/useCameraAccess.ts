import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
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

/** Checks again each time the screen becomes active, since permission can change while away. */
export function useCameraAccess(): CameraAccessControls {
  const { camera } = useServices();
  const isScreenActive = useIsScreenActive();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    if (isScreenActive) void getCameraAccess(camera).then(setAccess);
  }, [camera, isScreenActive]);

  return { access, requestAccess: () => void camera.requestPermission().then(setAccess) };
}

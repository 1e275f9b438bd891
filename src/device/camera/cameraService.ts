import {
  getDefaultCameraDevice,
  VisionCamera,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-vision-camera';
import type { CameraService } from '../../shared/services/camera';
import type { PermissionStatus } from '../../shared/services/permission';
import { DeviceCameraView } from './DeviceCameraView';

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  // Android also reports this after a refusal, for as long as the app may ask again.
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraService: CameraService = {
  getPermission: () => Promise.resolve(PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]),
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  hasCamera: async () => (await getDefaultCameraDevice('back')) !== undefined,
  View: DeviceCameraView,
};

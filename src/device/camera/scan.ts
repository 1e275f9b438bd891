import type { CameraOrientation } from 'react-native-vision-camera';
import type { Text } from 'react-native-vision-camera-ocr-plus';

/** One call of the OCR plugin's `scanText`. It holds no pixels. */
export interface Scan {
  /** The last recognition that completed before the call, so it describes an earlier frame. */
  recognition: Text;
  /** Dimensions of the sensor buffer, before rotation. */
  frameWidth: number;
  frameHeight: number;
  frameOrientation: CameraOrientation;
  /** Time of the call on the camera thread's monotonic clock. */
  timestampMs: number;
}

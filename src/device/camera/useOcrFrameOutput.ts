import { useEffect, useEffectEvent, useMemo } from 'react';
import { Platform } from 'react-native';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
} from 'react-native-vision-camera';
import {
  useTextRecognition,
  type TextRecognitionOptions,
} from 'react-native-vision-camera-ocr-plus';
import type { CameraViewProps } from '../../shared/services/camera';
import { convertScan } from './convertScan';
import { createFrameScanner } from './frameScanner';
import { isFreshScan } from './isFreshScan';
import type { Scan } from './scan';

/**
 * The scanner throttles by time, so the plugin must skip no frame. This is a constant because
 * `useTextRecognition` creates a native recogniser for each new options object.
 */
const RECOGNITION_OPTIONS: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 1 };

export function useOcrFrameOutput({
  isActive,
  onFrame,
  onOcrResult,
  onError,
}: CameraViewProps): CameraFrameOutput {
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const scanner = useMemo(() => createFrameScanner(scanText), [scanText]);

  const reportScan = useEffectEvent((scan: Scan, previousScan: Scan | null) => {
    onFrame();
    if (isFreshScan(scan, previousScan)) onOcrResult(convertScan(scan));
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    let previousScan: Scan | null = null;
    scanner.setListener({
      onScan(scan) {
        reportScan(scan, previousScan);
        previousScan = scan;
      },
      onError: (error) => reportError(error),
    });
    return () => scanner.setListener(null);
  }, [isActive, scanner]);

  return useFrameOutput({
    // ML Kit needs a minimum character height in pixels, so resolution sets the reading distance.
    targetResolution: CommonResolutions.FHD_16_9,
    // On Android the plugin copies the buffer as RGBA without checking its format.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    onFrame: scanner.processFrame,
    // Frames that arrive during a scan are dropped by design. The default handler logs each one.
    onFrameDropped: () => {},
  });
}

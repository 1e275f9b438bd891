import type { Frame } from 'react-native-vision-camera';
import type { TextRecognitionPlugin } from 'react-native-vision-camera-ocr-plus';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { Scan } from './scan';

/** Just under 333 ms, so that every tenth frame at 30 fps is scanned despite jitter. */
const MIN_SCAN_INTERVAL_MS = 320;

interface ScanListener {
  onScan: (scan: Scan) => void;
  onError: (error: Error) => void;
}

interface FrameScanner {
  /** A worklet that runs on the camera thread, and disposes of `frame`. */
  processFrame: (frame: Frame) => void;
  /** `listener` is called on the React Native thread. Scans are discarded while it is null. */
  setListener: (listener: ScanListener | null) => void;
}

export function createFrameScanner(scanText: TextRecognitionPlugin['scanText']): FrameScanner {
  // A worklet gets a copy of each variable that it captures, so its state needs a Synchronizable.
  const lastScanTimestampMs = createSynchronizable(-Infinity);
  let currentListener: ScanListener | null = null;

  function emitScan(scan: Scan): void {
    currentListener?.onScan(scan);
  }

  function emitError(reason: string): void {
    currentListener?.onError(new Error(`scanText failed: ${reason}`));
  }

  function processFrame(frame: Frame): void {
    'worklet';
    try {
      // `frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
      const timestampMs = performance.now();
      if (timestampMs - lastScanTimestampMs.getBlocking() < MIN_SCAN_INTERVAL_MS) return;
      lastScanTimestampMs.setBlocking(timestampMs);
      scheduleOnRN(emitScan, {
        recognition: scanText(frame),
        frameWidth: frame.width,
        frameHeight: frame.height,
        frameOrientation: frame.orientation,
        timestampMs,
      });
    } catch (error) {
      // VisionCamera only logs an error thrown by a worklet.
      scheduleOnRN(emitError, String(error));
    } finally {
      frame.dispose();
    }
  }

  return {
    processFrame,
    setListener(listener) {
      currentListener = listener;
    },
  };
}

import { useEffect, useRef, useState } from 'react';
import { useIsAppActive } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/services/ServicesContext';

/** A blind rider cannot see a frozen preview, and would take its silence for an empty road. */
const FRAME_TIMEOUT_MS = 5_000;
const FRAME_CHECK_INTERVAL_MS = 250;

export type CameraStatus = 'starting' | 'scanning' | 'paused';

interface CameraControls {
  status: CameraStatus | 'failed';
  isCameraActive: boolean;
  /** Pauses a running camera, and starts a paused or failed one. */
  toggleCamera: () => void;
  handleFrame: () => void;
  handleError: () => void;
}

export function useCameraStatus(): CameraControls {
  const { system } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<CameraControls['status']>('starting');
  const lastFrameAtMsRef = useRef(0);
  const isRunning = status === 'starting' || status === 'scanning';
  const isCameraActive = isRunning && isAppActive;

  useEffect(() => {
    if (isCameraActive) return system.acquireWakeLock();
  }, [isCameraActive, system]);

  useEffect(() => {
    if (!isCameraActive) return;
    lastFrameAtMsRef.current = performance.now();
    const timer = setInterval(() => {
      if (performance.now() - lastFrameAtMsRef.current >= FRAME_TIMEOUT_MS) setStatus('failed');
    }, FRAME_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCameraActive]);

  return {
    status,
    isCameraActive,
    toggleCamera: () => setStatus(isRunning ? 'paused' : 'starting'),
    handleFrame() {
      lastFrameAtMsRef.current = performance.now();
      setStatus((currentStatus) => (currentStatus === 'starting' ? 'scanning' : currentStatus));
    },
    handleError: () => setStatus('failed'),
  };
}

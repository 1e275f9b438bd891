import { useEffect, useState } from 'react';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { includesService } from '../../../entities/route/model/serviceNumber';
import { useSettingsStore } from '../../../entities/settings/store/settingsStore';
import type { DetectParams } from '../../../shared/navigation/routes';
import type { OcrResult } from '../../../shared/services/camera';
import type { HapticPattern } from '../../../shared/services/feedback';
import { useServices } from '../../../shared/services/ServicesContext';
import { useAnnouncer } from '../../../shared/speech/AnnouncerContext';
import { createBusDetector } from '../model/busDetector';
import { classifyService } from '../model/classification';
import type { Detection, ServiceClassification } from '../model/detection';
import { announceDetection } from '../speech/announceDetection';
import type { SpokenResult } from '../speech/detectionMessages';
import { getTwoWayTargets } from '../speech/openingMessage';

const HAPTIC_PATTERNS: Record<ServiceClassification, HapticPattern> = {
  target: 'success',
  wrongBus: 'error',
  other: 'impact',
};

interface BusDetection {
  lastResult: SpokenResult | null;
  processOcrResult: (result: OcrResult) => void;
}

/** Connects the camera's text to the detector, and the detector to speech and vibration. */
export function useBusDetection(stop: DetectParams | null, isCameraActive: boolean): BusDetection {
  const { haptics } = useServices();
  const announcer = useAnnouncer();
  const isHapticsEnabled = useSettingsStore((state) => state.settings.haptics);
  const knownServiceNumbers = useNetworkStore((state) => state.network?.serviceNumbers);
  const [detector] = useState(createBusDetector);
  const [lastSpoken, setLastSpoken] = useState<Omit<SpokenResult, 'classification'> | null>(null);

  useEffect(
    () => detector.setKnownServiceNumbers(knownServiceNumbers ?? []),
    [detector, knownServiceNumbers],
  );
  useEffect(() => detector.setStopServices(stop), [detector, stop]);
  useEffect(() => detector.clearFrames(), [detector, isCameraActive]);

  function handleSpeechStart({ serviceNo, classification }: Detection): void {
    detector.confirmAnnouncement(serviceNo, performance.now());
    setLastSpoken({ serviceNo, spokenAtMs: Date.now() });
    if (isHapticsEnabled) haptics.vibrate(HAPTIC_PATTERNS[classification]);
  }

  function processOcrResult(result: OcrResult): void {
    if (!isCameraActive) return;
    for (const detection of detector.processFrame({ ...result, timestampMs: performance.now() })) {
      const isTwoWayTarget =
        stop !== null && includesService(getTwoWayTargets(stop), detection.serviceNo);
      announceDetection(
        announcer,
        { ...detection, isTwoWayTarget },
        {
          onStart: () => handleSpeechStart(detection),
          onDrop: () => detector.cancelAnnouncement(detection.serviceNo),
        },
      );
    }
  }

  // Classified on each render, so that the result follows a change of target services.
  const lastResult = lastSpoken && {
    ...lastSpoken,
    classification: classifyService(lastSpoken.serviceNo, stop),
  };
  return { lastResult, processOcrResult };
}

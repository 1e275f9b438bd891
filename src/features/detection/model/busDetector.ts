import {
  dropExpiredAnnouncements,
  removeAnnouncement,
  setAnnouncementStart,
  type AnnouncementLog,
} from './announcementLog';
import type { Detection, FrameReadings, OcrFrame, StopServices } from './detection';
import { extractServiceNumbers, type Extraction } from './extraction';
import { selectDetections } from './selection';
import { createServiceList } from './serviceList';
import { spellServiceNumber } from './spelling';
import { dropExpiredFrames } from './voting';

export interface BusDetectorOptions {
  /** Every downloaded service. A clean reading is announced even if it is not listed. */
  knownServiceNumbers?: readonly string[];
  stopServices?: StopServices | null;
}

export interface BusDetector {
  /**
   * The detections to announce, targets first. Each provisionally starts its repeat gap, so it is
   * not returned again while it waits to be spoken.
   */
  processFrame: (frame: OcrFrame) => Detection[];
  /** Speech began: the repeat gap runs from `startedAtMs`, on the clock of `timestampMs`. */
  confirmAnnouncement: (serviceNo: string, startedAtMs: number) => void;
  /** The detection was dropped unspoken: it has no repeat gap and needs no correction. */
  cancelAnnouncement: (serviceNo: string) => void;
  /** Discards earlier frames, as on a pause. Repeat gaps continue. */
  clearFrames: () => void;
  /** Discards earlier frames. A repeat gap continues only if its classification is unchanged. */
  setStopServices: (stopServices: StopServices | null) => void;
  setKnownServiceNumbers: (serviceNumbers: readonly string[]) => void;
}

export function createBusDetector(options: BusDetectorOptions = {}): BusDetector {
  let knownServices = createServiceList(options.knownServiceNumbers ?? []);
  let stopServices = options.stopServices ?? null;
  let frames: readonly (FrameReadings & Extraction)[] = [];
  let log: AnnouncementLog = [];

  function applySpelling(detection: Detection): Detection {
    const { serviceNo, correctedServiceNo } = detection;
    return {
      ...detection,
      serviceNo: spellServiceNumber(serviceNo, knownServices, stopServices),
      correctedServiceNo:
        correctedServiceNo && spellServiceNumber(correctedServiceNo, knownServices, stopServices),
    };
  }

  function processFrame(frame: OcrFrame): Detection[] {
    const { timestampMs } = frame;
    const recentFrames = dropExpiredFrames(frames, timestampMs);
    const recentPoleZones = recentFrames.flatMap(({ poleZones }) => poleZones);
    const currentFrame = {
      timestampMs,
      ...extractServiceNumbers(frame, knownServices, recentPoleZones),
    };
    frames = [...recentFrames, currentFrame];
    log = dropExpiredAnnouncements(log, timestampMs);

    const detections = selectDetections(currentFrame, { frames, log, stopServices });
    log = [...log, ...detections.map((detection) => ({ ...detection, startedAtMs: timestampMs }))];
    return detections.map(applySpelling);
  }

  return {
    processFrame,
    confirmAnnouncement: (serviceNo, startedAtMs) => {
      log = setAnnouncementStart(log, serviceNo, startedAtMs);
    },
    cancelAnnouncement: (serviceNo) => {
      log = removeAnnouncement(log, serviceNo);
    },
    clearFrames: () => {
      frames = [];
    },
    setStopServices: (nextStopServices) => {
      stopServices = nextStopServices;
      frames = [];
    },
    setKnownServiceNumbers: (serviceNumbers) => {
      knownServices = createServiceList(serviceNumbers);
    },
  };
}

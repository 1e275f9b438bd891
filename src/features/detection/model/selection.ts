import {
  findUncorrectedAnnouncement,
  isRepeatSuppressed,
  type AnnouncementLog,
} from './announcementLog';
import { classifyService } from './classification';
import type { Detection, FrameReadings, StopServices } from './detection';
import { getRequiredVoteCount, isPartialReading, wasReadAsFragment } from './fragments';
import { countVotes, VOTE_WINDOW_SIZE } from './voting';

interface SelectionContext {
  /** The unexpired frames, ending with the current one. */
  frames: readonly FrameReadings[];
  log: AnnouncementLog;
  stopServices: StopServices | null;
}

/** A fragment that is among `visibleNumbers` is a second bus, and needs no correction. */
function findCorrectedNumber(
  serviceNo: string,
  visibleNumbers: ReadonlySet<string>,
  { frames, log }: SelectionContext,
): string | null {
  const corrected = log.findLast(
    ({ serviceNo: announcedNumber }) =>
      !visibleNumbers.has(announcedNumber) &&
      wasReadAsFragment(serviceNo, announcedNumber, frames) &&
      findUncorrectedAnnouncement(log, announcedNumber) !== null,
  );
  return corrected?.serviceNo ?? null;
}

/** The numbers in `currentFrame` that are due to be announced, normalized and targets first. */
export function selectDetections(
  currentFrame: FrameReadings,
  context: SelectionContext,
): Detection[] {
  const { frames, log, stopServices } = context;
  const visibleNumbers = new Set(
    currentFrame.readings
      .filter((reading) => !isPartialReading(reading, frames))
      .map(({ serviceNo }) => serviceNo),
  );

  const detections = [...visibleNumbers].flatMap((serviceNo): Detection[] => {
    const voteCount = countVotes(frames, serviceNo);
    if (voteCount < getRequiredVoteCount(serviceNo, stopServices)) return [];

    const classification = classifyService(serviceNo, stopServices);
    const correctedServiceNo = findCorrectedNumber(serviceNo, visibleNumbers, context);
    if (!correctedServiceNo && isRepeatSuppressed(log, serviceNo, classification)) return [];

    const confidence = voteCount / VOTE_WINDOW_SIZE;
    const seenAtMs = currentFrame.timestampMs;
    return [{ serviceNo, confidence, seenAtMs, classification, correctedServiceNo }];
  });

  return [
    ...detections.filter(({ classification }) => classification === 'target'),
    ...detections.filter(({ classification }) => classification !== 'target'),
  ];
}

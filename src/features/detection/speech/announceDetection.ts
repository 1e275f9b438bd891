import type { AnnouncementKind, AnnouncementOptions } from '../../../shared/speech/announcement';
import type { Announcer } from '../../../shared/speech/announcer';
import { getDetectionMessage, type ClassifiedBus } from './detectionMessages';

function getTopic(serviceNo: string): string {
  return `detection/${serviceNo}`;
}

function getKind({ classification, correctedServiceNo }: ClassifiedBus): AnnouncementKind {
  if (correctedServiceNo) return 'correction';
  return classification === 'target' ? 'targetDetection' : 'detection';
}

/** Queues `detection`. A correction also cuts off the fragment that it corrects. */
export function announceDetection(
  announcer: Announcer,
  detection: ClassifiedBus,
  callbacks: Pick<AnnouncementOptions, 'onStart' | 'onDrop'>,
): void {
  const fragmentTopic = detection.correctedServiceNo && getTopic(detection.correctedServiceNo);
  // If the rider never heard the fragment, "Correction" would seem to retract another bus.
  const isFragmentUnspoken = fragmentTopic && announcer.isTopicQueued(fragmentTopic);
  const spokenDetection = isFragmentUnspoken
    ? { ...detection, correctedServiceNo: null }
    : detection;

  if (fragmentTopic) announcer.cancelTopic(fragmentTopic);
  announcer.announce(getDetectionMessage(spokenDetection), {
    kind: getKind(spokenDetection),
    topic: getTopic(detection.serviceNo),
    ...callbacks,
  });
}

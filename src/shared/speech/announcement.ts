interface DeliveryPolicy {
  /** Higher goes first. */
  priority: number;
  /** `either` is the screen reader when it is on, and speech otherwise. */
  channel: 'screenReader' | 'either' | 'speech';
  /** Whether a message of higher priority may cut this one off. */
  isInterruptible: boolean;
  maxWaitMs: number;
}

const GENERAL_POLICY = { isInterruptible: true, maxWaitMs: Infinity } as const;

/** A late bus number may describe a bus that has already left. */
const DETECTION_POLICY = { channel: 'speech', isInterruptible: false, maxWaitMs: 3_000 } as const;

export const DELIVERY_POLICIES = {
  /** A change that the screen also shows, so a sighted rider does not need to hear it. */
  status: { ...GENERAL_POLICY, priority: 0, channel: 'screenReader' },
  /** Information that every rider hears. */
  guidance: { ...GENERAL_POLICY, priority: 0, channel: 'either' },
  /** Speech that the rider asked for with a button. */
  playback: { ...GENERAL_POLICY, priority: 1, channel: 'speech' },
  detection: { ...DETECTION_POLICY, priority: 2 },
  targetDetection: { ...DETECTION_POLICY, priority: 3 },
  correction: { ...DETECTION_POLICY, priority: 4 },
} satisfies Record<string, DeliveryPolicy>;

export type AnnouncementKind = keyof typeof DELIVERY_POLICIES;

export interface AnnouncementOptions {
  /** Defaults to `status`. */
  kind?: AnnouncementKind;
  /** A message replaces queued messages with the same topic. */
  topic?: string;
  /** Called when speech starts. */
  onStart?: () => void;
  /** Called when the message leaves the queue unspoken. */
  onDrop?: () => void;
}

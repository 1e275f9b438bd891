import type { ScreenReaderService, SpeechService } from '../services/feedback';
import { DELIVERY_POLICIES, type AnnouncementKind, type AnnouncementOptions } from './announcement';

export interface Announcer {
  announce: (text: string, options?: AnnouncementOptions) => void;
  /** Drops queued messages with `topic`, and stops the one being spoken if it has that topic. */
  cancelTopic: (topic: string) => void;
  isTopicQueued: (topic: string) => boolean;
}

interface AnnouncerDependencies {
  speech: SpeechService;
  screenReader: ScreenReaderService;
  getSpeechRate: () => number;
}

interface Message extends AnnouncementOptions {
  text: string;
  policy: (typeof DELIVERY_POLICIES)[AnnouncementKind];
  queuedAtMs: number;
  isStopped: boolean;
}

/** The app's one priority queue of speech. Each message goes to exactly one channel. */
export function createAnnouncer(dependencies: AnnouncerDependencies): Announcer {
  const { speech, screenReader, getSpeechRate } = dependencies;
  let queue: Message[] = [];
  let currentMessage: Message | undefined;

  async function deliverMessage(message: Message): Promise<void> {
    const { channel, maxWaitMs } = message.policy;
    const usesScreenReader = channel !== 'speech' && (await screenReader.isEnabled());
    const isExpired = performance.now() - message.queuedAtMs > maxWaitMs;

    if (message.isStopped || isExpired) {
      message.onDrop?.();
    } else if (usesScreenReader) {
      screenReader.announce(message.text);
    } else if (channel !== 'screenReader') {
      message.onStart?.();
      await speech.speak(message.text, getSpeechRate());
    }
  }

  function deliverNextMessage(): void {
    currentMessage = queue.shift();
    if (currentMessage) void deliverMessage(currentMessage).finally(deliverNextMessage);
  }

  function stopMessage(message: Message): void {
    message.isStopped = true;
    speech.stop();
  }

  function dropQueuedMessages(topic: string): void {
    const droppedMessages = queue.filter((message) => message.topic === topic);
    queue = queue.filter((message) => message.topic !== topic);
    for (const message of droppedMessages) message.onDrop?.();
  }

  function enqueueMessage(message: Message): void {
    const { priority } = message.policy;
    const precedingCount = queue.filter((queued) => queued.policy.priority >= priority).length;
    queue.splice(precedingCount, 0, message);
  }

  return {
    announce(text, options = {}) {
      const policy = DELIVERY_POLICIES[options.kind ?? 'status'];
      if (options.topic) dropQueuedMessages(options.topic);
      enqueueMessage({ ...options, text, policy, queuedAtMs: performance.now(), isStopped: false });

      if (!currentMessage) {
        deliverNextMessage();
        return;
      }
      const currentPolicy = currentMessage.policy;
      if (currentPolicy.isInterruptible && policy.priority > currentPolicy.priority) {
        stopMessage(currentMessage);
      }
    },

    isTopicQueued: (topic) => queue.some((message) => message.topic === topic),

    cancelTopic(topic) {
      dropQueuedMessages(topic);
      if (currentMessage?.topic === topic) stopMessage(currentMessage);
    },
  };
}

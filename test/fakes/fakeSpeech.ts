/** Each utterance lasts `durationMs` on Jest's clock, unless it is stopped. */
export function createFakeSpeech() {
  let currentUtterance;
  const speech = {
    durationMs: 1_000,
    utterances: [] as { text: string; rate: number; isStopped: boolean }[],
    getTexts: () => speech.utterances.map(({ text }) => text),
    speak: (text, rate) =>
      new Promise<void>((resolve) => {
        const utterance = { text, rate, isStopped: false };
        const timer = setTimeout(finishUtterance, speech.durationMs);
        function finishUtterance() {
          clearTimeout(timer);
          currentUtterance = undefined;
          resolve();
        }
        speech.utterances.push(utterance);
        currentUtterance = { utterance, finishUtterance };
      }),
    stop() {
      if (!currentUtterance) return;
      currentUtterance.utterance.isStopped = true;
      currentUtterance.finishUtterance();
    },
  };
  return speech;
}

export function createFakeScreenReader() {
  const screenReader = {
    isOn: true,
    announcements: [] as string[],
    /** The label of each element that was given focus, in order. */
    focusedLabels: [] as string[],
    isEnabled: async () => screenReader.isOn,
    announce: (text) => screenReader.announcements.push(text),
    moveFocus: ({ props }) =>
      screenReader.focusedLabels.push(props['aria-label'] ?? props.accessibilityLabel),
  };
  return screenReader;
}

import { announceDetection } from '../../../../src/features/detection/speech/announceDetection';
import { createAnnouncer } from '../../../../src/shared/speech/announcer';
import { createFakeScreenReader, createFakeSpeech } from '../../../fakes/fakeSpeech';

async function speakDetections(detections) {
  jest.useFakeTimers();
  const speech = createFakeSpeech();
  const announcer = createAnnouncer({
    speech,
    screenReader: createFakeScreenReader(),
    getSpeechRate: () => 1,
  });
  for (const detection of detections)
    announceDetection(announcer, { classification: 'other', ...detection }, {});
  await jest.runAllTimersAsync();
  return speech.getTexts();
}

it('speaks a correction before another waiting bus', async () => {
  const texts = await speakDetections([
    { serviceNo: '47' },
    { serviceNo: '7' },
    { serviceNo: '147', correctedServiceNo: '47' },
  ]);

  expect(texts).toEqual(['Bus 47', 'Correction, bus 147', 'Bus 7']);
});

it('replaces a fragment that is still waiting, without saying "Correction"', async () => {
  const texts = await speakDetections([
    { serviceNo: '7' },
    { serviceNo: '47' },
    { serviceNo: '147', correctedServiceNo: '47' },
  ]);

  expect(texts).toEqual(['Bus 7', 'Bus 147']);
});

it('keeps the classification in a correction', async () => {
  const texts = await speakDetections([
    { serviceNo: '12e', correctedServiceNo: '12', classification: 'target' },
  ]);

  expect(texts).toEqual(['Correction, bus 12 E — your bus']);
});

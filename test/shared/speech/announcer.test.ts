import { createAnnouncer } from '../../../src/shared/speech/announcer';
import { createFakeScreenReader, createFakeSpeech } from '../../fakes/fakeSpeech';

let speech, screenReader, announcer;

beforeEach(() => {
  jest.useFakeTimers();
  speech = createFakeSpeech();
  screenReader = createFakeScreenReader();
  announcer = createAnnouncer({ speech, screenReader, getSpeechRate: () => 1 });
});

it.each([
  ['status', true, { speech: [], screenReader: ['text'] }],
  ['status', false, { speech: [], screenReader: [] }],
  ['guidance', true, { speech: [], screenReader: ['text'] }],
  ['guidance', false, { speech: ['text'], screenReader: [] }],
  ['detection', true, { speech: ['text'], screenReader: [] }],
])('routes a %s message when the screen reader is on: %s', async (kind, isOn, expectedOutput) => {
  screenReader.isOn = isOn;

  announcer.announce('text', { kind });
  await jest.runAllTimersAsync();

  expect({ speech: speech.getTexts(), screenReader: screenReader.announcements }).toEqual(
    expectedOutput,
  );
});

it.each([
  ['guidance', 'detection', true],
  ['playback', 'detection', true],
  ['guidance', 'guidance', false],
  ['detection', 'detection', false],
  ['detection', 'targetDetection', false],
  ['detection', 'playback', false],
])('stops a %s message for a %s message: %s', async (firstKind, secondKind, isStopped) => {
  screenReader.isOn = false;
  announcer.announce('first', { kind: firstKind });
  await jest.advanceTimersByTimeAsync(100);

  announcer.announce('second', { kind: secondKind });
  await jest.runAllTimersAsync();

  expect(speech.utterances).toMatchObject([{ text: 'first', isStopped }, { text: 'second' }]);
});

it('speaks waiting messages by priority, then in order of arrival', async () => {
  speech.durationMs = 100;

  announcer.announce('1', { kind: 'detection' });
  announcer.announce('3', { kind: 'detection' });
  announcer.announce('4', { kind: 'detection' });
  announcer.announce('2', { kind: 'targetDetection' });
  await jest.runAllTimersAsync();

  expect(speech.getTexts()).toEqual(['1', '2', '3', '4']);
});

it('holds a screen reader message until a detection ends', async () => {
  announcer.announce('Bus 7', { kind: 'detection' });
  announcer.announce('Paused');

  await jest.advanceTimersByTimeAsync(speech.durationMs - 1);
  expect(screenReader.announcements).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(screenReader.announcements).toEqual(['Paused']);
});

it('drops a detection that has waited over 3 s', async () => {
  const onDrop = jest.fn();
  speech.durationMs = 3_001;

  announcer.announce('Bus 7', { kind: 'detection' });
  announcer.announce('Bus 12', { kind: 'detection', onDrop });
  await jest.runAllTimersAsync();

  expect(speech.getTexts()).toEqual(['Bus 7']);
  expect(onDrop).toHaveBeenCalledTimes(1);
});

it('replaces a waiting message that has the same topic', async () => {
  announcer.announce('Bus 7', { kind: 'detection' });
  announcer.announce('25 percent', { topic: 'sync' });
  announcer.announce('50 percent', { topic: 'sync' });
  await jest.runAllTimersAsync();

  expect(screenReader.announcements).toEqual(['50 percent']);
});

it('stops the current message when its topic is cancelled', () => {
  announcer.announce('Bus 47', { kind: 'detection', topic: '47' });

  announcer.cancelTopic('47');

  expect(speech.utterances).toMatchObject([{ isStopped: true }]);
});

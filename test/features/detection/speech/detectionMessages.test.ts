import { getRepeatMessage } from '../../../../src/features/detection/speech/detectionMessages';

it.each([
  ['30', 'other', 500, 'Bus 30, three zero, just now'],
  ['61M', 'target', 1_000, 'Bus 61 M, six one M — your bus, 1 second ago'],
  ['12', 'wrongBus', 150_000, 'Bus 12, one two — does not stop here, 2 minutes ago'],
])('repeats %s (%s) after %d ms', (serviceNo, classification, ageMs, expectedMessage) => {
  expect(getRepeatMessage({ serviceNo, classification, spokenAtMs: 0 }, ageMs)).toBe(
    expectedMessage,
  );
});

it('says so when there is nothing to repeat', () => {
  expect(getRepeatMessage(null, 0)).toBe('No bus read yet');
});

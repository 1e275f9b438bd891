import {
  getRequiredVoteCount,
  isFragmentOf,
  isPartialReading,
  wasReadAsFragment,
} from '../../../../src/features/detection/model/fragments';
import { createHistory, createReading } from './builders';

describe('isFragmentOf', () => {
  it.each([
    ['47', '147', true],
    ['17', '147', true],
    ['34', '34B', true],
    ['147', '147', false],
    ['74', '147', false],
    ['147', '47', false],
  ])('for %s and %s is %s', (fragment, fullNumber, expected) => {
    expect(isFragmentOf(fragment, fullNumber)).toBe(expected);
  });
});

describe('isPartialReading', () => {
  const frames = createHistory([[createReading('147')]]);

  it('is true for a fragment near the position of the full number', () => {
    expect(isPartialReading(createReading('47', { x: 380 }), frames)).toBe(true);
  });

  it('is false for a fragment at another position', () => {
    expect(isPartialReading(createReading('47', { x: 800 }), frames)).toBe(false);
  });

  it('is false for a number read beside the full number in the same frame', () => {
    const reading = createReading('47', { x: 380 });

    expect(isPartialReading(reading, createHistory([[createReading('147'), reading]]))).toBe(false);
  });
});

describe('wasReadAsFragment', () => {
  it("is true after the full number has moved away from the fragment's position", () => {
    const frames = createHistory([
      [createReading('47')],
      [createReading('147', { x: 220 })],
      [createReading('147', { x: 100 })],
    ]);

    expect(wasReadAsFragment('147', '47', frames)).toBe(true);
  });

  it('is false if the two numbers never shared a position', () => {
    const frames = createHistory([[createReading('47')], [createReading('147', { x: 800 })]]);

    expect(wasReadAsFragment('147', '47', frames)).toBe(false);
  });
});

describe('getRequiredVoteCount', () => {
  const stopServices = { serviceNumbers: ['12e', '14', '147'], targetServiceNumbers: [] };

  it.each(['47', '12', '2E'])(
    'is 3 for %s, a wrong bus that is a fragment of a service',
    (serviceNo) => {
      expect(getRequiredVoteCount(serviceNo, stopServices)).toBe(3);
    },
  );

  it('is 2 for any other wrong bus', () => {
    expect(getRequiredVoteCount('33', stopServices)).toBe(2);
  });

  it('is 2 for a fragment that also serves the stop', () => {
    expect(getRequiredVoteCount('14', stopServices)).toBe(2);
  });

  it('is 2 without a stop', () => {
    expect(getRequiredVoteCount('47', null)).toBe(2);
  });
});

import { countVotes, dropExpiredFrames } from '../../../../src/features/detection/model/voting';
import { createHistory, createReading } from './builders';

const BUS_12 = createReading('12');
const BUS_33 = createReading('33');

describe('countVotes', () => {
  it('counts the frames that contain the number', () => {
    expect(countVotes(createHistory([[BUS_12], [BUS_33], [BUS_33, BUS_12]]), '12')).toBe(2);
  });

  it('counts one vote for a number that a frame contains twice', () => {
    expect(countVotes(createHistory([[BUS_12, BUS_12]]), '12')).toBe(1);
  });

  it('includes empty frames in the window of 3', () => {
    expect(countVotes(createHistory([[BUS_12], [], [], [BUS_12]]), '12')).toBe(1);
  });
});

describe('dropExpiredFrames', () => {
  it.each([
    [3_000, 1],
    [3_001, 0],
  ])('after %i ms keeps %i of 1 frame', (nowMs, expectedCount) => {
    expect(dropExpiredFrames(createHistory([[BUS_12]]), nowMs)).toHaveLength(expectedCount);
  });
});

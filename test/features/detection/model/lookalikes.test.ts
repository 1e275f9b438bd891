import { findLookalikes } from '../../../../src/features/detection/model/lookalikes';

const serviceNumbers = ['225W', '225G', '2', '12', '12e', '124'];

describe('findLookalikes', () => {
  it.each([
    ['12', '12e'],
    ['12E', '12'],
    ['225G', '225W'],
  ])('for target %s finds only %s', (target, expected) => {
    expect(findLookalikes({ serviceNumbers, targetServiceNumbers: [target] })).toEqual([expected]);
  });

  it('omits a look-alike that is also a target', () => {
    expect(findLookalikes({ serviceNumbers, targetServiceNumbers: ['12', '12e'] })).toEqual([]);
  });

  it('returns the look-alikes of several targets in natural order', () => {
    expect(findLookalikes({ serviceNumbers, targetServiceNumbers: ['225G', '12'] })).toEqual([
      '12e',
      '225W',
    ]);
  });

  it('finds none without a target', () => {
    expect(findLookalikes({ serviceNumbers, targetServiceNumbers: [] })).toEqual([]);
  });
});

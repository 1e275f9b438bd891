import { classifyService } from '../../../../src/features/detection/model/classification';

describe('classifyService', () => {
  it.each([
    ['12E', 'target'],
    ['7', 'other'],
    ['12', 'wrongBus'],
  ])('classifies %s as %s', (serviceNo, expected) => {
    const stopServices = { serviceNumbers: ['7', '12e'], targetServiceNumbers: ['12e'] };

    expect(classifyService(serviceNo, stopServices)).toBe(expected);
  });

  it('flags no wrong bus without a stop', () => {
    expect(classifyService('12', null)).toBe('other');
  });

  it('flags no wrong bus at a stop with no listed services', () => {
    expect(classifyService('12', { serviceNumbers: [], targetServiceNumbers: [] })).toBe('other');
  });
});

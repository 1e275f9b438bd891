import { createServiceList } from '../../../../src/features/detection/model/serviceList';
import { spellServiceNumber } from '../../../../src/features/detection/model/spelling';

const NO_SERVICES = createServiceList([]);

describe('spellServiceNumber', () => {
  it('uses the spelling of the downloaded list', () => {
    expect(spellServiceNumber('850E', createServiceList(['850E']), null)).toBe('850E');
  });

  it("uses the spelling of the stop's services", () => {
    const stopServices = { serviceNumbers: ['850E'], targetServiceNumbers: [] };

    expect(spellServiceNumber('850E', NO_SERVICES, stopServices)).toBe('850E');
  });

  it.each([
    ['12E', '12e'],
    ['61M', '61M'],
  ])('spells an unlisted %s as %s', (serviceNo, expected) => {
    expect(spellServiceNumber(serviceNo, NO_SERVICES, null)).toBe(expected);
  });
});

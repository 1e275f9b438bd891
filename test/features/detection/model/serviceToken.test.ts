import { createServiceList } from '../../../../src/features/detection/model/serviceList';
import { parseServiceToken } from '../../../../src/features/detection/model/serviceToken';

const NO_SERVICES = createServiceList([]);
const KNOWN_SERVICES = createServiceList(['12e', '34B', '81', '190']);

describe('parseServiceToken', () => {
  it.each(['7', '12', '190', '61M'])('accepts %s without a service list', (token) => {
    expect(parseServiceToken(token, NO_SERVICES)).toBe(token);
  });

  it('normalizes the case of the suffix', () => {
    expect(parseServiceToken('12e', NO_SERVICES)).toBe('12E');
  });

  it.each(['', '0', '00', '06', '1234', '12AB', 'B1'])('rejects "%s"', (token) => {
    expect(parseServiceToken(token, KNOWN_SERVICES)).toBeNull();
  });

  it.each(['19O', 'I90', 'l9o'])('repairs %s to a known service', (token) => {
    expect(parseServiceToken(token, KNOWN_SERVICES)).toBe('190');
  });

  it.each(['19O', 'I90'])('rejects %s without a service list', (token) => {
    expect(parseServiceToken(token, NO_SERVICES)).toBeNull();
  });

  it('does not repair a token to an unknown service', () => {
    expect(parseServiceToken('18O', KNOWN_SERVICES)).toBeNull();
  });

  it('does not repair a token that has no digit', () => {
    expect(parseServiceToken('IO', createServiceList(['10']))).toBeNull();
  });

  it('does not change a valid number to a similar known service', () => {
    expect(parseServiceToken('348', KNOWN_SERVICES)).toBe('348');
  });
});

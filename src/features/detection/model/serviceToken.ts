import { normalizeServiceNumber } from '../../../entities/route/model/serviceNumber';
import type { ServiceList } from './serviceList';

/** No service starts with 0, which also rejects headlights read as "00". */
const SERVICE_NUMBER = /^[1-9]\d{0,2}[A-Z]?$/i;

/** O, I and l are never suffixes. B for 8 is omitted: B is a suffix, and "B1" is a basement. */
function replaceDigitLookalikes(token: string): string {
  return token.replace(/[Oo]/g, '0').replace(/[Iil]/g, '1');
}

/**
 * The normalized service number that `token` spells, or null. A valid token is never changed.
 * An invalid one (19O, I90) is repaired only to a member of `knownServices`.
 */
export function parseServiceToken(token: string, knownServices: ServiceList): string | null {
  const repairedToken = replaceDigitLookalikes(token);
  if (!/\d/.test(token) || !SERVICE_NUMBER.test(repairedToken)) return null;

  const serviceNo = normalizeServiceNumber(repairedToken);
  return repairedToken === token || knownServices.has(serviceNo) ? serviceNo : null;
}

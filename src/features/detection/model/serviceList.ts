import { normalizeServiceNumber } from '../../../entities/route/model/serviceNumber';

/** LTA's spelling of each service, by normalized service number. */
export type ServiceList = ReadonlyMap<string, string>;

export function createServiceList(serviceNumbers: readonly string[]): ServiceList {
  return new Map(serviceNumbers.map((serviceNo) => [normalizeServiceNumber(serviceNo), serviceNo]));
}

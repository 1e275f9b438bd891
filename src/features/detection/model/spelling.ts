import { isSameService } from '../../../entities/route/model/serviceNumber';
import type { StopServices } from './detection';
import type { ServiceList } from './serviceList';

/** LTA's spelling of a normalized `serviceNo`. If it is unlisted, only a final e is lower case. */
export function spellServiceNumber(
  serviceNo: string,
  knownServices: ServiceList,
  stopServices: StopServices | null,
): string {
  return (
    stopServices?.serviceNumbers.find((listed) => isSameService(listed, serviceNo)) ??
    knownServices.get(serviceNo) ??
    serviceNo.replace(/E$/, 'e')
  );
}

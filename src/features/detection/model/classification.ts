import { isSameService } from '../../../entities/route/model/serviceNumber';
import type { ServiceClassification, StopServices } from './detection';

/** An empty `serviceNumbers` means that the stop's services are unknown, so no bus is wrong. */
export function classifyService(
  serviceNo: string,
  stopServices: StopServices | null,
): ServiceClassification {
  if (!stopServices) return 'other';

  const { serviceNumbers, targetServiceNumbers } = stopServices;
  const isMatch = (listed: string): boolean => isSameService(listed, serviceNo);
  if (targetServiceNumbers.some(isMatch)) return 'target';
  return serviceNumbers.length === 0 || serviceNumbers.some(isMatch) ? 'other' : 'wrongBus';
}

import { includesService } from '../../../entities/route/model/serviceNumber';
import type { ServiceClassification, StopServices } from './detection';

/** An empty `serviceNumbers` means that the stop's services are unknown, so no bus is wrong. */
export function classifyService(
  serviceNo: string,
  stopServices: StopServices | null,
): ServiceClassification {
  if (!stopServices) return 'other';

  const { serviceNumbers, targetServiceNumbers } = stopServices;
  if (includesService(targetServiceNumbers, serviceNo)) return 'target';
  return serviceNumbers.length === 0 || includesService(serviceNumbers, serviceNo)
    ? 'other'
    : 'wrongBus';
}

import { compareServiceNumbers } from '../../../entities/route/model/serviceNumber';
import { classifyService } from './classification';
import type { StopServices } from './detection';

function removeSuffix(serviceNo: string): string {
  return serviceNo.replace(/[A-Z]$/i, '');
}

/** The stop's other services that differ from a target only in their suffix, in natural order. */
export function findLookalikes(stopServices: StopServices): string[] {
  const targetDigits = new Set(stopServices.targetServiceNumbers.map(removeSuffix));
  return stopServices.serviceNumbers
    .filter((serviceNo) => targetDigits.has(removeSuffix(serviceNo)))
    .filter((serviceNo) => classifyService(serviceNo, stopServices) !== 'target')
    .sort(compareServiceNumbers);
}

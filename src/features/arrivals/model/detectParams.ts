import type { ArrivalRow } from '../../../entities/arrival/model/arrivalRows';
import { includesService } from '../../../entities/route/model/serviceNumber';
import type { DetectParams } from '../../../shared/navigation/routes';

function getServiceNumbers(rows: readonly ArrivalRow[]): string[] {
  return [...new Set(rows.map((row) => row.serviceNo))];
}

/** The services that Detect checks against. A pin for a service that has left the stop is ignored. */
export function getDetectServices(
  rows: readonly ArrivalRow[],
  riderServices: readonly string[],
): Omit<DetectParams, 'stopCode' | 'stopName'> {
  const serviceNumbers = getServiceNumbers(rows);
  return {
    serviceNumbers,
    targetServiceNumbers: serviceNumbers.filter((serviceNo) =>
      includesService(riderServices, serviceNo),
    ),
    twoWayServiceNumbers: getServiceNumbers(rows.filter((row) => row.isTwoWay)),
  };
}

import type { ArrivalRow } from '../../../entities/arrival/model/arrivalRows';
import { compareServiceNumbers } from '../../../entities/route/model/serviceNumber';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getStopName } from '../../../entities/stop/model/stopName';
import type { DetectParams } from '../../../shared/navigation/routes';

interface DetectParamsInput {
  stopCode: string;
  stop: BusStop | undefined;
  rows: readonly ArrivalRow[];
  targetServiceNumbers: readonly string[];
}

export function getDetectParams({
  stopCode,
  stop,
  rows,
  targetServiceNumbers,
}: DetectParamsInput): DetectParams {
  // A pinned service may be newer than the downloaded routes and missing from the latest reply.
  const serviceNumbers = new Set([...rows.map((row) => row.serviceNo), ...targetServiceNumbers]);
  return {
    stopCode,
    stopName: getStopName(stopCode, stop).name,
    // Without the stop's routes the list may be partial. An empty one flags no bus as wrong.
    serviceNumbers: stop ? [...serviceNumbers].sort(compareServiceNumbers) : [],
    targetServiceNumbers,
    twoWayServiceNumbers: rows.filter((row) => row.isTwoWay).map((row) => row.serviceNo),
  };
}

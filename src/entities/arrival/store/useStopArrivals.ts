import { useMemo } from 'react';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { useNetworkStore } from '../../network/store/networkStore';
import {
  getFailureMessage,
  type ArrivalFailure,
  type FailureMessage,
} from '../model/arrivalFailure';
import type { StopArrivals } from '../model/arrivalReply';
import { buildArrivalRows, type ArrivalRow } from '../model/arrivalRows';
import { getCurrentFailure } from '../model/cacheEntry';
import { getStaleMinutes } from '../model/freshness';
import { useArrivalStore } from './arrivalStore';

const COUNTDOWN_INTERVAL_MS = 5_000;

export interface StopArrivalsView {
  rows: ArrivalRow[];
  arrivals: StopArrivals | null;
  /** True while there is neither a reply nor a failure to show. */
  isLoading: boolean;
  staleMinutes: number | null;
  failure: ArrivalFailure | null;
  failureMessage: FailureMessage | null;
}

/** A stop's cached arrivals, counting down as time passes. */
export function useStopArrivals(stopCode: string): StopArrivalsView {
  const network = useNetworkStore((state) => state.network);
  const entry = useArrivalStore((state) => state.entriesByStopCode[stopCode]);
  const nowMs = useCurrentTime(COUNTDOWN_INTERVAL_MS);

  return useMemo(() => {
    const arrivals = entry?.arrivals ?? null;
    const failure = getCurrentFailure(entry, nowMs);
    return {
      rows: buildArrivalRows({ network, stopCode, arrivals, nowMs }),
      arrivals,
      isLoading: !arrivals && !failure,
      staleMinutes: arrivals && getStaleMinutes(arrivals, nowMs),
      failure,
      failureMessage: failure && getFailureMessage(failure, arrivals, nowMs),
    };
  }, [entry, network, nowMs, stopCode]);
}

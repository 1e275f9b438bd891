import { useMemo, useState } from 'react';
import { useAsyncValue } from '../../../shared/hooks/useAsyncValue';
import type { BusStop } from '../../stop/model/busStop';
import { loadStopSearch, type StopSearchResult } from '../../stop/model/stopSearch';
import type { BusNetwork } from '../model/busNetwork';

export interface StopSearchState {
  query: string;
  hasQuery: boolean;
  /** Null until the index is built. */
  result: StopSearchResult | null;
  setQuery: (query: string) => void;
  /** Selects the stop when the query is a full stop code. */
  submitQuery: () => void;
}

export function useStopSearch(
  network: BusNetwork | null,
  onSelect: (stop: BusStop) => void,
): StopSearchState {
  const [query, setQuery] = useState('');
  const loadIndex = useMemo(() => network && (() => loadStopSearch(network.stops)), [network]);
  const stopSearch = useAsyncValue(loadIndex);
  const result = useMemo(() => stopSearch?.searchStops(query) ?? null, [query, stopSearch]);

  async function selectExactCode(): Promise<void> {
    const submittedResult = (await loadIndex?.())?.searchStops(query);
    if (submittedResult?.status === 'exactCode') onSelect(submittedResult.stop);
  }

  return {
    query,
    hasQuery: query.trim() !== '',
    result,
    setQuery,
    submitQuery: () => void selectExactCode(),
  };
}

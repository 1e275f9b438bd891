import { useEffect, useState } from 'react';

type Loader<Value> = () => Promise<Value>;

interface SettledLoad<Value> {
  loader: Loader<Value>;
  result: PromiseSettledResult<Value>;
}

/**
 * Runs the memoized `loader` whenever it changes. Returns null until that run resolves, so an
 * earlier run's value is never shown. A rejection goes to the error boundary.
 */
export function useAsyncValue<Value>(loader: Loader<Value> | null): Value | null {
  const [settledLoad, setSettledLoad] = useState<SettledLoad<Value> | null>(null);

  useEffect(() => {
    if (!loader) return;
    let isCurrent = true;
    void Promise.allSettled([loader()]).then(([result]) => {
      if (isCurrent) setSettledLoad({ loader, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [loader]);

  if (settledLoad?.loader !== loader) return null;
  if (settledLoad.result.status === 'rejected') throw settledLoad.result.reason;
  return settledLoad.result.value;
}

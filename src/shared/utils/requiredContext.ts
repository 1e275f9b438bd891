import { createContext, useContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** A context with no default value, and a hook that throws when it has no provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}

type StoreHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

/** Stores depend on the injected services, so each `App` creates its own and provides them. */
export function createStoreContext<State>(
  contextName: string,
): [Context<StoreApi<State> | null>, StoreHook<State>] {
  const [context, useStoreApi] = createRequiredContext<StoreApi<State>>(contextName);

  function useStoreSlice<Slice>(selector: (state: State) => Slice): Slice {
    return useStore(useStoreApi(), selector);
  }

  return [context, useStoreSlice];
}

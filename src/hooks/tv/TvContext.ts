import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {TvInputDependencies} from '../../native/tv/TvDependencies';
import type {TvRuntime} from '../../services/tv/TvRuntime';
import type {TvViewState} from '../../stores/TvViewState';

interface TvContextValue {
  runtime: TvRuntime;
  input: TvInputDependencies;
}

const TvContext = createContext<TvContextValue | null>(null);

export const TvProvider = TvContext.Provider;

function useTvContext(): TvContextValue {
  const context = useContext(TvContext);
  if (context === null) {
    throw new Error('TvContext is null: the component is outside TvProvider.');
  }
  return context;
}

export function useTvRuntime(): TvRuntime {
  return useTvContext().runtime;
}

export function useTvInput(): TvInputDependencies {
  return useTvContext().input;
}

export function useTvState<Selection>(
  selector: (state: TvViewState) => Selection,
): Selection {
  return useStore(useTvRuntime().store, selector);
}

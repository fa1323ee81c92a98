import type {StoreApi} from 'zustand/vanilla';
import type {TvViewState} from './TvViewState';

/** Replaces only the fields whose content differs, so that a poll or a tick re-renders nothing. */
export function updateViewStore(
  store: StoreApi<TvViewState>,
  view: TvViewState,
): void {
  const current = store.getState();
  const changedKeys = (Object.keys(view) as (keyof TvViewState)[]).filter(
    key =>
      view[key] !== current[key] &&
      JSON.stringify(view[key]) !== JSON.stringify(current[key]),
  );
  if (changedKeys.length > 0) {
    store.setState(
      Object.fromEntries(changedKeys.map(key => [key, view[key]])),
    );
  }
}

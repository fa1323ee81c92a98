import type {TvDependencies} from '../../native/tv/TvDependencies';
import type {TvStateStore} from '../../stores/TvStateStore';
import type {TvStatusStore} from '../../stores/TvStatusStore';

/** What every service of the TV works with. */
export interface TvContext extends TvDependencies {
  stateStore: TvStateStore;
  statusStore: TvStatusStore;
}

import {createStore} from 'zustand/vanilla';
import type {Unsubscribe} from '../native/Subscription';
import type {TvDependencies} from '../native/tv/TvDependencies';
import {coalesceCalls} from '../services/tv/coalesceCalls';
import {getTimeline, type Timeline} from '../services/tv/rules/timeline';
import {
  advanceAnchor,
  readClock,
  type ClockReading,
} from '../services/tv/rules/trustedClock';
import {
  INITIAL_TV_STATE,
  type DeviceRecord,
  type StoredTvState,
} from './StoredTvState';
import {TvStateStorage} from './TvStateStorage';

/** The TV's durable state. A change applies in memory at once, and resolves when it is written. */
export class TvStateStore {
  private readonly store = createStore(() => INITIAL_TV_STATE);
  private readonly storage: TvStateStorage;

  constructor(private readonly dependencies: TvDependencies) {
    this.storage = new TvStateStorage(dependencies);
  }

  async loadState(): Promise<void> {
    try {
      const state = (await this.storage.readState()) ?? INITIAL_TV_STATE;
      // The viewer who made a choice before the restart may have left.
      const record = {...state.record, requestedStay: null};
      this.store.setState({...state, record});
    } catch (error) {
      this.dependencies.crashReporter.reportError(error, 'storage.read');
    }
  }

  getState(): StoredTvState {
    return this.store.getState();
  }

  readClock(): ClockReading {
    return readClock(this.getState().clockAnchor, this.dependencies.system);
  }

  getTimeline(): Timeline {
    const {schedule, record} = this.getState();
    return getTimeline(schedule, record, this.readClock().scheduleTimeMs);
  }

  /** The time that each write stores does not count as a change. */
  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (
        state.schedule !== previous.schedule ||
        state.record !== previous.record ||
        state.uploads !== previous.uploads
      ) {
        listener();
      }
    });
  }

  updateState(changes: Partial<StoredTvState>): Promise<void> {
    this.store.setState(changes);
    return this.saveState();
  }

  updateRecord(changes: Partial<DeviceRecord>): Promise<void> {
    return this.updateState({record: {...this.getState().record, ...changes}});
  }

  /**
   * Writes the state with the current time (rule 10). It never rejects: a full
   * disk must not stop a checkout, and the next write repeats this one.
   */
  readonly saveState = coalesceCalls(async () => {
    const {system, crashReporter} = this.dependencies;
    this.store.setState(({clockAnchor}) => ({
      clockAnchor: advanceAnchor(clockAnchor, system),
    }));
    try {
      await this.storage.writeState(this.getState());
    } catch (error) {
      crashReporter.reportError(error, 'storage.write');
    }
  });
}

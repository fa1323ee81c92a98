import type {AxiosAdapter} from 'axios';
import type {EventStreamTransport} from '../api/EventStreamTransport';
import type {CrashReporter} from './CrashReporter';
import type {KeyValueStorage, SecureStorage} from './KeyValueStorage';
import type {NetworkMonitor} from './NetworkMonitor';

/** What an entry point passes to both the TV app and the phone app. */
export interface SharedDependencies {
  serverUrl: string;
  appVersion: string;
  /** BCP 47 tag of the system language, such as `de-AT`. */
  systemLocale: string;
  httpAdapter: AxiosAdapter;
  eventStreamTransport: EventStreamTransport;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
}

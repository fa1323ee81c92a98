import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {version} from '../../../package.json';
import type {EventStreamTransport} from '../../../src/api/EventStreamTransport';
import {xhrEventStreamTransport} from '../../../src/api/XhrEventStreamTransport';
import type {SharedDependencies} from '../../../src/native/SharedDependencies';
import type {FakeNetworkMonitor} from '../../fakes/FakeNetworkMonitor';
import {BrowserStorage} from './BrowserStorage';
import {pageSettings} from './pageSettings';

/** Requests reach the real server only while `network` is connected. */
export function createSharedDependencies(
  network: FakeNetworkMonitor,
): SharedDependencies {
  return {
    serverUrl: pageSettings.serverUrl,
    appVersion: version,
    systemLocale: navigator.language,
    httpAdapter: createHttpAdapter(network),
    eventStreamTransport: createEventStreamTransport(network),
    storage: new BrowserStorage(`${pageSettings.deviceName}/storage/`),
    secureStorage: new BrowserStorage(`${pageSettings.deviceName}/keychain/`),
    networkMonitor: network,
    crashReporter: {
      reportError: (error, operation) => console.error(operation, error),
    },
  };
}

function createHttpAdapter(network: FakeNetworkMonitor): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async config => {
    if (!network.isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}

function createEventStreamTransport(
  network: FakeNetworkMonitor,
): EventStreamTransport {
  return {
    open(request) {
      const connection = xhrEventStreamTransport.open(request);
      let failureTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = network.subscribe(isConnected => {
        if (!isConnected) {
          connection.close();
          failureTimer = setTimeout(() => request.onClose(0));
        }
      });
      return {
        close() {
          unsubscribe();
          clearTimeout(failureTimer);
          connection.close();
        },
      };
    },
  };
}

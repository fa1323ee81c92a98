import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import {xhrEventStreamTransport} from '../../../api/XhrEventStreamTransport';
import type {SharedDependencies} from '../../SharedDependencies';
import {SENTRY_DSN, SERVER_URL} from './buildSettings';
import {keychainStorage} from './KeychainStorage';
import {createNetInfoMonitor} from './NetInfoMonitor';
import {createSentryCrashReporter} from './SentryCrashReporter';

export function createSharedDependencies(): SharedDependencies {
  return {
    crashReporter: createSentryCrashReporter(SENTRY_DSN),
    serverUrl: SERVER_URL,
    appVersion: getVersion(),
    systemLocale: getLocales()[0].languageTag,
    httpAdapter: axios.getAdapter('xhr'),
    eventStreamTransport: xhrEventStreamTransport,
    // The default instance excludes its files from iCloud backups.
    storage: AsyncStorage,
    secureStorage: keychainStorage,
    networkMonitor: createNetInfoMonitor(),
  };
}

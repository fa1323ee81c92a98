import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../../NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // The reachability check would poll a Google address, and only `isConnected` is read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // `isConnected` is null while it is unknown, which must not pause requests.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

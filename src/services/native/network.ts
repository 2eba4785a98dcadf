import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../network';

export function createNetwork(): NetworkService {
  // Left on, the reachability check polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `fetch` would give the state last heard, which can date from before a spell in the background.
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  };
}

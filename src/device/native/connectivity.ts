import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../DeviceServices';

// The default reachability check polls a Google URL; the app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    // `isConnected` is null while the state is unknown, which must not block requests.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};

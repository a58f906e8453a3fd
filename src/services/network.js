import NetInfo from '@react-native-community/netinfo';
import { subscribeToAppState } from './appState';

function subscribeToConnectivity(listener) {
  let isSubscribed = true;
  let wasOnline;
  // NetInfo also reports changes of signal strength, and delivers its first state even after
  // the listener was removed.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    const isOnline = isConnected !== false;
    if (isSubscribed && isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
  // iOS does not report a change that happened while the app was suspended.
  const unsubscribeFromAppState = subscribeToAppState(
    'active',
    NetInfo.refresh,
  );
  return () => {
    isSubscribed = false;
    unsubscribeFromNetInfo();
    unsubscribeFromAppState();
  };
}

export function createNetwork() {
  // The default reachability check polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribeToConnectivity };
}

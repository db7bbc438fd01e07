import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetwork(
  listener: (isOnline: boolean) => void
): () => void {
  // An unknown state (null) counts as online, so that requests are attempted.
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false)
  );
}

// By default the library polls a Google address. configure drops existing
// listeners, so it runs once, at import.
NetInfo.configure({ reachabilityShouldRun: () => false });

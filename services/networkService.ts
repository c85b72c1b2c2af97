import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a third-party address. The app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}

import { addEventListener, configure } from "@react-native-community/netinfo";

/** Calls `listener(isOnline)` with the current state and on every change. */
export const subscribeToNetwork = (listener) => {
  // The default reachability check polls a third party's server.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener((state) => listener(state.isConnected !== false));
};

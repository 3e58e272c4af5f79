import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { services } from './services';

export const useConnection = create(() => ({ isOffline: false }));

/** Keeps `useConnection` true to the network, until the function that it gives is called. */
export function watchConnection(): () => void {
  // Left alone, NetInfo would ask Google. Ours is the only server that the app may call.
  NetInfo.configure({
    reachabilityUrl: `${services().apiUrl}/health/live`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    useConnection.setState({ isOffline: isConnected === false || isInternetReachable === false }),
  );
}

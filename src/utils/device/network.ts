import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

// By default it probes an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityTest: async response => response.ok,
});

/** Returns the function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
}

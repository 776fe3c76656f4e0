import NetInfo from '@react-native-community/netinfo';

// Or it would probe an address of Google's every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when a network comes back or takes over. Returns the function that stops it. */
export function onReconnect(listener: () => void): () => void {
  let last: string | undefined;
  // The library also reports the present state at once, and each change of signal strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : 'none';
    if (isConnected && last !== undefined && network !== last) {
      listener();
    }
    last = network;
  });
}

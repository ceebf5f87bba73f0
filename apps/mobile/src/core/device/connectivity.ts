import NetInfo from '@react-native-community/netinfo';

export function watchConnectivity(
  onChange: (online: boolean) => void,
): () => void {
  // Left on, NetInfo polls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}

/** Tells of a move from one network to another, such as from Wi-Fi to mobile data. */
export function watchNetworkSwitch(onSwitch: () => void): () => void {
  let lastType: string | undefined;
  return NetInfo.addEventListener(({ type }) => {
    if (lastType && lastType !== type) onSwitch();
    lastType = type;
  });
}

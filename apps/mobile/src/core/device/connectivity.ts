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

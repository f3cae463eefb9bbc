import NetInfo from '@react-native-community/netinfo';

// Left alone, the library probes a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (isOnline: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

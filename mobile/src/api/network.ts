import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverUrl';

// Otherwise NetInfo would probe a third party's address.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health/live`,
  reachabilityTest: async ({ ok }) => ok,
});

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

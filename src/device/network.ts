import NetInfo from '@react-native-community/netinfo';
import type {Network} from './Device';

// NetInfo would poll a Google address to test the internet. Only the company's server matters.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  watch(onChange: (isConnected: boolean) => void): () => void {
    // An unknown state counts as connected, so that the app tries the server and finds out.
    return NetInfo.addEventListener(state => onChange(state.isConnected ?? true));
  },
};

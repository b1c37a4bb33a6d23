import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../types';

export const network: NetworkService = {
  subscribe(listener) {
    // isInternetReachable is not used: the API may be on a local network without internet.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(reportState, () => listener(true));
    return () => subscription.remove();
  },
};

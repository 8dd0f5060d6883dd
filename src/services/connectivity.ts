import { getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from '@/src/types/services';

export const deviceConnectivity: Connectivity = {
  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected === true && isInternetReachable !== false;
  },
};

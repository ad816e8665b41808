import { addNetworkStateListener } from "expo-network";

import type { NetworkService } from "../types";

export const network: NetworkService = {
  subscribeToConnection(listener) {
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
  },
};

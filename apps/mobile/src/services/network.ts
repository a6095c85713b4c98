import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Only a hint, since phones misreport it: it chooses the wording of a failure and never stops a request. */
export interface Network {
  isOffline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onReconnect(listener: () => void): () => void;
}

export const deviceNetwork: Network = {
  async isOffline() {
    return (await getNetworkStateAsync()).isConnected === false;
  },
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@/services/backup/types';

// Left alone, the library asks a Google server whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isConnected` is null while unknown, and then a backup is worth trying.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,

  onOnline: listener =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) {
        listener();
      }
    }),
};

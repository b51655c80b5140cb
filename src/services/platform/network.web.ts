import type { Network } from '@/services/backup/types';

export const network: Network = {
  isOnline: async () => navigator.onLine,

  onOnline(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

import { backupStore } from '@/services/platform/backupStore.web';
import { plainCalls } from '../../support/storeContract';

// Bundled for backupStore.spec.ts, and run in its page.

const folder = () => window.showDirectoryPicker();

window.store = { ...plainCalls(backupStore), connect: backupStore.connect };

window.cloud = {
  delete: async name => (await folder()).removeEntry(name),
  names: async () => Array.fromAsync((await folder()).keys()),
  lapse() {
    FileSystemHandle.prototype.queryPermission = async () => 'prompt';
  },
};

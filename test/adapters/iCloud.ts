import fs from 'node:fs';
import { NativeModules } from 'react-native';

/**
 * iCloud as one device meets it: the native halves of react-native-cloud-storage
 * and of ICloudFiles. `server` and `device` hold files by name. A transfer ends
 * only once iCloud has been asked for its files twice more, and never while
 * `isStalled`.
 */
export const iCloud = {};

beforeEach(() => {
  Object.assign(iCloud, {
    server: new Map(),
    device: new Map(),
    transfers: [],
    clock: 1e12,
    isSignedIn: true,
    isStalled: false,
    isFull: false,
  });
});

/** The system gives times in fractions of a millisecond. */
export const versionOf = text => ({ text, savedAt: (iCloud.clock += 1000.25) });

function transfer(name, from, to) {
  const file = from.get(name);
  iCloud.transfers.push(null, () => to.set(name, file));
}

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  async uploadFile(name, path, _type, scope) {
    expect(scope).toBe('documents');
    iCloud.device.set(name, versionOf(fs.readFileSync(path, 'utf8')));
    if (!iCloud.isFull) {
      transfer(name, iCloud.device, iCloud.server);
    }
  },
  async triggerSync(name) {
    if (!iCloud.server.has(name)) {
      throw Object.assign(new Error(name), {
        code: 'ERR_FILE_NOT_DOWNLOADABLE',
      });
    }
    transfer(name, iCloud.server, iCloud.device);
  },
  downloadFile: async (name, path) =>
    fs.writeFileSync(path, iCloud.device.get(name).text, { flag: 'wx' }),
};

NativeModules.ICloudFiles = {
  async list() {
    const { server, device, transfers, isStalled, isFull } = iCloud;
    if (!isStalled) {
      transfers.shift()?.();
    }
    return [...new Map([...device, ...server])].map(([name, file]) => ({
      name,
      size: Buffer.byteLength(file.text),
      savedAt: file.savedAt,
      isDownloaded: device.get(name) === file,
      isUploaded: server.has(name),
      hasUploadError: isFull && !server.has(name),
    }));
  },
  async remove(name) {
    iCloud.server.delete(name);
    iCloud.device.delete(name);
  },
};

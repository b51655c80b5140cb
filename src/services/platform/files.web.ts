import type { Files } from '@/types/files';
import { blobSource } from './blobSource';
import { download } from './download.web';
import { writeBlob } from './writeBlob.web';

function choose(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export const files: Files = {
  async share({ name, mimeType }, write) {
    download(await writeBlob(write, mimeType), name);
    return true;
  },

  async shareBytes({ name, mimeType }, bytes) {
    download(new Blob([bytes], { type: mimeType }), name);
    return true;
  },

  async pick(read) {
    const file = await choose();
    return file ? read(blobSource(file)) : null;
  },

  // A download is made in memory and leaves no copy in the app's storage.
  sweep: () => Promise.resolve(),
};

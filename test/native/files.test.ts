import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { openFile } from '@/services/transfer/files/openFile';
import { brokenWriter, readWhole, writerOf } from '../adapters/files';
import { cachedTexts, caches, home, nativeFs } from '../adapters/phoneFiles';

const sheet = (NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
});
const picker = (NativeModules.RNDocumentPicker = {});

const { files } = require('@/services/platform/files');
const {
  offerFile,
  offerLibraryFile,
} = require('@/services/platform/shareSheet');

const LABEL = { name: 'huefelt-2026-03-14.csv', mimeType: 'text/csv' };
const TEXT = '\ufeffcafé 😭';
const document = path.join(home, 'my journal.json');

/** Writes to the temporary folder, as a PDF library does. */
async function makeFile(baseName) {
  const file = path.join(caches, `${baseName}123.pdf`);
  fs.writeFileSync(file, TEXT);
  return file;
}

describe.each(['ios', 'android'])('on %s', system => {
  let offered;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    fs.writeFileSync(document, TEXT);
    offered = [];
    sheet.open = async ({ url, urls = [url], type }) => {
      const file = fileURLToPath(urls[0]);
      const text = fs.readFileSync(file, 'utf8');
      offered.push({ name: path.basename(file), mimeType: type, text });
      return { success: file.startsWith(caches) };
    };
    picker.pick = async () => [{ uri: 'content://document/1', size: null }];
    picker.keepLocalCopy = jest.fn(async ({ files: [{ fileName }] }) => {
      const copy = path.join(caches, randomUUID().toUpperCase(), fileName);
      fs.cpSync(document, copy);
      return [{ status: 'success', localUri: pathToFileURL(copy).href }];
    });
  });

  it('shares a file, and keeps it until the next sweep', async () => {
    await files.sweep();
    expect(await files.share(LABEL, writerOf('\ufeff', 'café 😭'))).toBe(true);
    expect(await offerFile(document, LABEL)).toBe(true);
    expect(offered).toEqual(Array(2).fill({ ...LABEL, text: TEXT }));
    expect(cachedTexts()).toEqual([TEXT, TEXT]);

    await files.sweep();
    expect(cachedTexts()).toEqual([]);
    expect(fs.existsSync(document)).toBe(true);
  });

  it("shares bytes and a library's file, and sweeps both", async () => {
    const bytes = new Uint8Array(Buffer.from(TEXT));
    expect(await files.shareBytes(LABEL, bytes)).toBe(true);
    expect(await offerLibraryFile(LABEL, makeFile)).toBe(true);
    expect(offered).toEqual(Array(2).fill({ ...LABEL, text: TEXT }));
    expect(cachedTexts()).toEqual([TEXT, TEXT]);

    await files.sweep();
    expect(cachedTexts()).toEqual([]);
  });

  it('sweeps what a failed library left, and no other file in its folder', async () => {
    fs.writeFileSync(path.join(caches, 'fonts.bin'), 'not ours');
    const fail = name => makeFile(name).then(() => Promise.reject(Error('x')));
    await expect(offerLibraryFile(LABEL, fail)).rejects.toThrow('x');
    await files.sweep();
    expect(cachedTexts()).toEqual(['not ours']);
  });

  it('leaves nothing behind when writing fails', async () => {
    await expect(files.share(LABEL, brokenWriter)).rejects.toThrow('broken');
    jest.spyOn(nativeFs, 'appendFile').mockRejectedValueOnce(Error('ENOSPC'));
    await expect(files.share(LABEL, writerOf(TEXT))).rejects.toThrow('ENOSPC');
    expect(offered).toEqual([]);
    expect(cachedTexts()).toEqual([]);
  });

  it('writes a whole file though a text holds half an emoji', async () => {
    await files.share(LABEL, writerOf('half \ud83d', ' and the rest'));
    expect(offered).toMatchObject([{ text: 'half \ufffd and the rest' }]);
  });

  it('believes that a share was cancelled only on iOS', async () => {
    sheet.open = async () => ({ success: false });
    expect(await files.share(LABEL, writerOf(TEXT))).toBe(system === 'android');
    expect(cachedTexts()).toEqual(system === 'android' ? [TEXT] : []);
    await files.sweep();
    expect(cachedTexts()).toEqual([]);
  });

  it('sweeps a file that is being written only once it is shared', async () => {
    let sweeping;
    await files.share(LABEL, async append => {
      sweeping = files.sweep();
      await writerOf(...TEXT)(append);
    });
    await sweeping;
    expect(offered).toMatchObject([{ text: TEXT }]);
    expect(cachedTexts()).toEqual([]);
  });

  it('reads a chosen file in pieces, and keeps no copy', async () => {
    expect(await files.pick(readWhole)).toBe(TEXT);
    expect(picker.keepLocalCopy).toHaveBeenCalledTimes(1);
    expect(await files.pick(file => file.read(2, 2))).toHaveLength(0);
    expect(cachedTexts()).toEqual([]);
  });

  it('makes no copy of a file that is too large, and takes over the one that iOS has made', async () => {
    picker.pick = async () => [{ uri: document, size: 4e9 }];
    await expect(files.pick(openFile)).rejects.toThrow('too large');
    expect(picker.keepLocalCopy).toHaveBeenCalledTimes(
      system === 'ios' ? 1 : 0,
    );
    expect(cachedTexts()).toEqual([]);
  });

  it('sweeps a copy that the picker could not finish', async () => {
    const copy = picker.keepLocalCopy;
    picker.keepLocalCopy = options =>
      copy(options).then(() => [{ status: 'error', copyError: 'ENOSPC' }]);
    await expect(files.pick(readWhole)).rejects.toThrow('could not be copied');
    await files.sweep();
    expect(cachedTexts()).toEqual([]);
  });

  it('tells backing out of the picker from its failures', async () => {
    picker.keepLocalCopy = async () => [{ status: 'error', copyError: 'EIO' }];
    await expect(files.pick(readWhole)).rejects.toThrow('could not be copied');
    picker.pick = () => Promise.reject({ code: 'ASYNC_OP_IN_PROGRESS' });
    await expect(files.pick(readWhole)).rejects.toHaveProperty('code');
    picker.pick = () => Promise.reject({ code: 'OPERATION_CANCELED' });
    expect(await files.pick(readWhole)).toBeNull();
  });
});

import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { paperFor } from '@/utils/summary/paper';
import { cachedTexts, caches } from '../adapters/phoneFiles';

const sheet = (NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
});
const converter = (NativeModules.HtmlToPdf = {});

const { sweepCache } = require('@/services/platform/cacheFolder');
const { printer } = require('@/services/platform/printer');

const JOB = {
  fileName: 'huefelt-summary.pdf',
  paper: paperFor('GB'),
  html: '<p>café 😭</p>',
  css: 'p { margin: 0; }',
};

/** The library's native half writes to the temporary folder. This "PDF" is the HTML that it was given. */
function convert({ html, fileName }) {
  const filePath = path.join(caches, `${fileName}4711.pdf`);
  fs.writeFileSync(filePath, html);
  return { filePath };
}

describe.each(['ios', 'android'])('on %s', system => {
  let offered;
  let controller;
  const print = () => printer.print(JOB, controller.signal);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    offered = [];
    controller = new AbortController();
    converter.convert = jest.fn(async options => convert(options));
    sheet.open = async ({ url, urls = [url], type }) => {
      offered.push({ name: path.basename(fileURLToPath(urls[0])), type });
      return { success: true };
    };
  });

  it('offers an A4 PDF with one margin, and keeps it until the next sweep', async () => {
    await print();
    expect(offered).toEqual([{ name: JOB.fileName, type: 'application/pdf' }]);

    const [[{ html, ...options }]] = converter.convert.mock.calls;
    // No `directory`, which would put the file where nothing sweeps it.
    expect(options).toEqual({
      fileName: expect.any(String),
      width: 595,
      height: 842,
      padding: 40,
      bgColor: '#FFFFFF',
    });
    expect(html).toContain(`margin: ${system === 'ios' ? 0 : 40}pt;`);
    for (const part of [
      JOB.html,
      JOB.css,
      'charset="utf-8"',
      "default-src 'none'",
    ]) {
      expect(html).toContain(part);
    }

    expect(cachedTexts()).toEqual([html]);
    await sweepCache();
    expect(cachedTexts()).toEqual([]);
  });

  it.each([
    ['the library fails', () => Promise.reject(new Error('timed out'))],
    ['the app locks meanwhile', () => controller.abort()],
  ])('offers nothing and leaves nothing unswept when %s', async (_, happen) => {
    converter.convert = async options => {
      const result = convert(options);
      await happen();
      return result;
    };
    await expect(print()).rejects.toThrow();
    expect(offered).toEqual([]);
    await sweepCache();
    expect(cachedTexts()).toEqual([]);
  });
});

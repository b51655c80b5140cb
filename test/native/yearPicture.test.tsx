import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { Dimensions, NativeModules, Platform, StyleSheet } from 'react-native';
import { createStandIns } from '../adapters';
import { cachedTexts } from '../adapters/phoneFiles';
import { checkIn } from '../support/launch';
import { openApp, press, see } from '../support/phoneTour';

// The real adapters and libraries, down to their native modules.
const sheet = (NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
});
const camera = (NativeModules.RNViewShot = {});
NativeModules.RNDocumentPicker = {};

const { createPictures } = require('@/services/pictures');
const { files } = require('@/services/platform/files');
const { viewCapture } = require('@/services/platform/viewCapture');

const PIXELS = PNG.sync.write(new PNG({ width: 2, height: 2 }));

/** As iOS encodes it, with Exif after the header. */
const CAPTURED = Buffer.concat([
  PIXELS.subarray(0, 33),
  Buffer.from('\0\0\0\x06eXIfiPhone\0\0\0\0', 'latin1'),
  PIXELS.subarray(33),
]);

const VIEW_TAG = 7;

describe.each(['ios', 'android'])('on %s', system => {
  const pictures = createPictures({ files, viewCapture });
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
  });

  it('shares a view as a PNG of pixels alone, until the next sweep', async () => {
    const offered = [];
    camera.captureRef = jest.fn(async () => CAPTURED.toString('base64'));
    sheet.open = async ({ url, urls = [url], type }) => {
      const file = fileURLToPath(urls[0]);
      offered.push([path.basename(file), type, fs.readFileSync(file)]);
      return { success: true };
    };

    expect(await pictures.share(VIEW_TAG, 'year.png')).toBe(true);
    expect(camera.captureRef).toHaveBeenCalledWith(
      VIEW_TAG,
      expect.objectContaining({
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      }),
    );
    expect(offered).toEqual([['year.png', 'image/png', PIXELS]]);
    expect(cachedTexts()).toHaveLength(1);
    await files.sweep();
    expect(cachedTexts()).toEqual([]);
  });

  it('says when the view cannot be captured', async () => {
    camera.captureRef = () => Promise.reject(Error('No view found'));
    await expect(pictures.share(VIEW_TAG, 'year.png')).rejects.toThrow(
      'The picture could not be made',
    );
  });
});

test('the view that is captured is the preview, 1440 pixels wide at any density', async () => {
  jest.useFakeTimers({ now: Date.parse('2024-06-01T12:00:00Z') });
  const scale = 2.625;
  Dimensions.set({ window: { width: 411, height: 914, scale, fontScale: 2 } });
  const toPng = jest.fn(async () => CAPTURED);
  const standIns = { ...createStandIns(), viewCapture: { toPng } };
  const { journal } = await openApp(standIns);
  await journal.save(checkIn('one'));

  await press('Share year', 'Story', 'Share picture');
  see('My year in feelings · 1 day');
  const [[{ props }]] = toPng.mock.calls;
  const { width, height } = StyleSheet.flatten(props.style);
  expect(screen.getByTestId(props.testID)).toHaveTextContent(/Sadness100%/);
  expect([width, height].map(side => Math.round(side * scale))).toEqual([
    1440, 2560,
  ]);
  expect(props.collapsable).toBe(false);
  expect(standIns.files.shared).toMatchObject([{ name: 'huefelt-2024.png' }]);
});

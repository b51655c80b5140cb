import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import type { ViewCapture } from '@/services/pictures';

export const viewCapture: ViewCapture = {
  async toPng(view) {
    const { captureRef } = await import('react-native-view-shot');
    const base64 = await captureRef(view as View, {
      format: 'png',
      // The library's own temporary file would escape the sweep.
      result: 'base64',
      // On iOS, the usual way gives a blank for a view larger than the screen.
      useRenderInContext: true,
    });
    return fromBase64(base64);
  },
};

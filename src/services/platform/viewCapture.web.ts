import type { ViewCapture } from '@/services/pictures';

export const viewCapture: ViewCapture = {
  async toPng(canvas) {
    const blob = await new Promise<Blob | null>(resolve =>
      (canvas as HTMLCanvasElement).toBlob(resolve, 'image/png'),
    );
    if (!blob) {
      throw new Error('The canvas could not be encoded');
    }
    return new Uint8Array(await blob.arrayBuffer());
  },
};

import type { Files } from '@/types/files';
import { withoutMetadata } from '@/utils/png';
import { withUserMessage } from '@/utils/withUserMessage';

export interface ViewCapture {
  /** What a phone's view or a browser's canvas shows, at its own size in pixels. */
  toPng(view: object): Promise<Uint8Array>;
}

export interface Pictures {
  /** Offers what the view shows to the share sheet. False if the user backed out. */
  share(view: object, fileName: string): Promise<boolean>;
}

interface Needs {
  files: Files;
  viewCapture: ViewCapture;
}

const NOT_SHARED =
  "The picture could not be made. Check this device's free space and try again.";

export function createPictures({ files, viewCapture }: Needs): Pictures {
  async function share(view: object, name: string): Promise<boolean> {
    const png = withoutMetadata(await viewCapture.toPng(view));
    return files.shareBytes({ name, mimeType: 'image/png' }, png);
  }

  return {
    share: (view, name) => share(view, name).catch(withUserMessage(NOT_SHARED)),
  };
}

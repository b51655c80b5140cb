import { Platform } from 'react-native';
import type { Printer, PrintJob } from '@/types/printer';
import { pageRule } from './pageRule';
import { offerLibraryFile } from './shareSheet';

/** The library's web view runs scripts and reaches the network. The page may do neither. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function pageOf({ html, css, paper }: PrintJob): string {
  // iOS takes the margin from the `padding` option, which Android ignores.
  const margin = Platform.OS === 'ios' ? 0 : paper.margin;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${POLICY}">
    <style>${pageRule({ ...paper, margin })} ${css}</style>
    </head><body>${html}</body></html>`;
}

export const printer: Printer = {
  async print(job, signal) {
    const { generatePDF } = await import('react-native-html-to-pdf');
    const label = { name: job.fileName, mimeType: 'application/pdf' };
    await offerLibraryFile(label, async fileName => {
      const { filePath } = await generatePDF({
        html: pageOf(job),
        fileName,
        width: job.paper.width,
        height: job.paper.height,
        padding: job.paper.margin,
        // On iOS the paper is cream unless it is told otherwise.
        bgColor: '#FFFFFF',
      });
      if (signal.aborted) {
        throw new Error('The PDF is no longer wanted');
      }
      return filePath;
    });
  },
};

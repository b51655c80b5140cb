import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'jsonriver';
import type { ByteSource } from '@/types/files';
import { letScreenDraw } from './letScreenDraw';
import type { Progress } from './types';

const PIECE_BYTES = 256 * 1024;

/** At a word that it does not know, such as NaN, the parser only asks for more. */
const STUCK_AFTER_PIECES = 8;

export type JsonFault = 'encoding' | 'syntax' | 'cut-off';

export interface ParsedJson {
  /** With a fault, as much as came before it. */
  value: unknown;
  fault?: JsonFault;
}

/**
 * Parses a piece at a time, since `JSON.parse` would hold the screen for seconds
 * on a long journal. It rejects only if the file cannot be read. The parser's
 * own errors quote the file, so they go no further than here.
 */
export async function parseJson(
  file: ByteSource,
  onProgress: Progress,
): Promise<ParsedJson> {
  // What it would mean if the work stopped now.
  let fault: JsonFault = 'syntax';
  let reading: Promise<Uint8Array> | undefined;
  let value: unknown;
  let piecesUnused = 0;

  async function* pieces(): AsyncGenerator<string> {
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let isClosed = false;
    for (let start = 0; start < file.size; start += PIECE_BYTES) {
      if (start > 0) {
        onProgress(start / file.size);
        await letScreenDraw();
      }
      reading = file.read(start, Math.min(start + PIECE_BYTES, file.size));
      const bytes = await reading;

      fault = 'encoding';
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
        fatal: true,
      });
      const text = decoder.decode(bytes, { stream: true });
      isClosed = text.trimEnd().endsWith('}');

      fault = 'syntax';
      if (++piecesUnused > STUCK_AFTER_PIECES) {
        throw new SyntaxError('The parser is stuck');
      }
      // The parser hands over its growing value only between pieces. Cutting
      // after the opening brace gets hold of it before anything can go wrong.
      const cut = text.indexOf('{') + 1;
      yield text.slice(0, cut);
      yield text.slice(cut);
    }
    fault = isClosed ? 'syntax' : 'cut-off';
    // Throws if the file ends within a character.
    decoder?.decode();
  }

  try {
    for await (const soFar of parse(pieces())) {
      value = soFar;
      piecesUnused = 0;
    }
    return { value };
  } catch {
    await reading;
    return { value, fault };
  }
}

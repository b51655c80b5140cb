import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import { RuleError } from '@/utils/errors';
import { letScreenDraw } from '../letScreenDraw';
import { NOT_UNICODE } from '../refusals';

const PIECE_BYTES = 256 * 1024;

/** A file's bytes, in order. The screen can draw between two pieces. */
export async function* bytePieces(
  file: ByteSource,
  onProgress?: Progress,
): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    if (start > 0) {
      onProgress?.(start / file.size);
      await letScreenDraw();
    }
    yield await file.read(start, Math.min(start + PIECE_BYTES, file.size));
  }
}

/** The text of UTF-8, or of UTF-16 that has a byte-order mark. */
export async function* textPieces(
  pieces: AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;

  function decode(bytes: Uint8Array, stream: boolean): string {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    });
    try {
      return decoder.decode(bytes, { stream });
    } catch {
      throw new RuleError(
        stream
          ? NOT_UNICODE
          : "This file is cut off, or isn't UTF-8 text. Export it again.",
      );
    }
  }

  for await (const bytes of pieces) {
    yield decode(bytes, true);
  }
  decode(new Uint8Array(), false);
}

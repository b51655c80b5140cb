import type { ByteSource, FileLabel, Files, TextWriter } from '@/types/files';

export function sourceOf(content: string | Uint8Array): ByteSource {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    size: bytes.length,
    read: async (start, end) => bytes.slice(start, end),
  };
}

export async function textOf(write: TextWriter): Promise<string> {
  const parts: string[] = [];
  await write(async text => {
    parts.push(text);
  });
  return parts.join('');
}

export function writerOf(...parts: string[]): TextWriter {
  return async append => {
    for (const part of parts) {
      await append(part);
    }
  };
}

/** Writes something and then fails. */
export const brokenWriter: TextWriter = async append => {
  await append('half');
  throw new Error('broken');
};

/** Reads a file in two pieces. */
export async function readWhole(file: ByteSource): Promise<string> {
  const pieces = [await file.read(0, 2), await file.read(2, file.size)];
  return Buffer.concat(pieces).toString();
}

/** A share sheet and a document picker whose user is the test. */
export function createTestFiles() {
  const files = {
    /** Every file that the user accepted, oldest first. */
    shared: [] as (FileLabel & { text: string; bytes?: Uint8Array })[],
    /** The text of the copies still on the device. */
    cached: [] as string[],
    /** False backs out of the share sheet. */
    accepts: true,
    /** What the picker returns. Null backs out. */
    chosen: null as string | Uint8Array | null,
    /** When set, sharing and picking reject with it. */
    failure: null as Error | null,

    shareBytes: (label, bytes) =>
      files.share(
        { ...label, bytes },
        writerOf(Buffer.from(bytes).toString('latin1')),
      ),

    async share(label, write) {
      const text = await textOf(write);
      if (files.failure) {
        throw files.failure;
      }
      if (files.accepts) {
        files.shared.push({ ...label, text });
        files.cached.push(text);
      }
      return files.accepts;
    },

    async pick(read) {
      if (files.failure) {
        throw files.failure;
      }
      return files.chosen === null ? null : read(sourceOf(files.chosen));
    },

    async sweep() {
      files.cached = [];
    },
  };
  return files satisfies Files;
}

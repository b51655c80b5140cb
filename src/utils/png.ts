const SIGNATURE_LENGTH = 8;

/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD = 12;

/** The chunks that hold the pixels, or say which colours they mean. */
const PICTURE_CHUNKS = /IHDR|PLTE|tRNS|IDAT|IEND|sRGB|iCCP|cICP|gAMA|cHRM/;

/** Drops all else that an encoder may add: Exif, text, a time, a browser's fingerprint. */
export function withoutMetadata(png: Uint8Array): Uint8Array<ArrayBuffer> {
  const numbers = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const kept = new Uint8Array(png);
  let keptLength = SIGNATURE_LENGTH;
  let start = SIGNATURE_LENGTH;
  while (start < png.length) {
    const end = start + CHUNK_OVERHEAD + numbers.getUint32(start);
    const type = String.fromCharCode(...png.subarray(start + 4, start + 8));
    if (PICTURE_CHUNKS.test(type)) {
      kept.set(png.subarray(start, end), keptLength);
      keptLength += end - start;
    }
    start = end;
  }
  return kept.subarray(0, keptLength);
}

import type { ByteSource } from '@/types/files';

export function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    // React Native's Blob has no `arrayBuffer` of its own.
    read: async (start, end) =>
      new Uint8Array(await new Response(blob.slice(start, end)).arrayBuffer()),
  };
}

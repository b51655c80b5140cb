import { Zip, ZipDeflate } from 'fflate';
import { openFile } from '@/services/transfer/files/openFile';
import { sourceOf } from '../../adapters/files';

// A limit of 1 MB, since unpacking the real one takes seconds.
jest.mock('@/services/transfer/format', () => ({
  ...jest.requireActual('@/services/transfer/format'),
  sizeProblem: bytes => (bytes > 1e6 ? 'Too large' : null),
}));

/** A zip whose member does not state its size, as when it was written as a stream. */
function open(text) {
  const parts = [];
  const zip = new Zip((_, bytes) => parts.push(bytes));
  const member = new ZipDeflate('backup.daylio');
  zip.add(member);
  member.push(new Uint8Array(Buffer.from(text)), true);
  zip.end();
  return openFile(sourceOf(Buffer.concat(parts)), () => {});
}

const countingTo = last => Array.from({ length: last }, (_, n) => n).join();

test('a zip is refused for its size before any of its text is read', async () => {
  await expect(open(countingTo(100_000))).rejects.toThrow('damaged');
  await expect(open(countingTo(200_000))).rejects.toThrow('too large');
});

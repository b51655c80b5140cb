import vm from 'node:vm';
import { buildSync } from 'esbuild';
import { sample } from './otherApps';
import { RELEASED_EXPORT } from './support';

// Jest gives each library its Node build. These tests run the readers on the builds
// that a phone gets, with no `TextDecoder`, `Buffer` or other global that Hermes lacks.

const ENTRY_POINT = `
  import { planFile } from '@/services/transfer/planFile';

  const none = async () => [];
  const journal = {
    entryIds: none,
    tags: none,
    moodMatches: none,
    previewMerge: async ({ entries }) => ({ added: entries.length }),
  };
  globalThis.countEntries = async numbers => {
    const bytes = Uint8Array.from(numbers);
    const read = async (start, end) => bytes.slice(start, end);
    const plan = await planFile(journal, { size: bytes.length, read });
    return plan.summary?.added ?? plan.preview.entryCount;
  };`;

const phone = vm.createContext({ setTimeout, TextEncoder, atob, btoa });

beforeAll(() => {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY_POINT, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  vm.runInContext(outputFiles[0].text, phone);
});

test.each([
  ["Huefelt's JSON", Buffer.from(RELEASED_EXPORT), 42],
  ['a zip', sample('backup.daylio'), 3],
  ['a table with markup', sample('daylio.csv'), 5],
])("%s is read with a phone's globals alone", async (_, bytes, count) => {
  expect(await phone.countEntries([...bytes])).toBe(count);
});

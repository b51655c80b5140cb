import { zipSync } from 'fflate';
import { DAYLIO_HEADER, openImports, sample } from './otherApps';

describe('a refusal names its cause', () => {
  const zipOf = (name, text) =>
    zipSync({ [name]: new Uint8Array(Buffer.from(text)) });
  const overstated = Buffer.from(zipOf('backup.daylio', 'e30='));
  // Where a member's header says how large it is once inflated.
  overstated.writeUInt32LE(250_000_001, 22);

  test.each([
    ['blank lines', ' \n\n', 'This file is empty.'],
    ['prose', 'Dear diary,\nIt rained, all day.\n', "isn't a journal"],
    ['other JSON', '[{"date": "2025-01-01", "steps": 5}]', "isn't a journal"],
    ['a table with no dates', 'name,age\nAda,36\n', "isn't a journal"],
    ['a header alone', DAYLIO_HEADER, 'This file has no entries.'],
    [
      'only bad rows',
      `${DAYLIO_HEADER}soon,,,9:00,rad`,
      'Line 2: “soon” is not a date.',
    ],
    [
      'Latin-1',
      Buffer.from('date,mood\n2025-01-01,müde\n', 'latin1'),
      'save it as CSV UTF-8',
    ],
    [
      'UTF-16 with no mark',
      Buffer.from('Tag,Laune\nheute,gut', 'utf16le'),
      'save it as CSV UTF-8',
    ],
    ['a workbook', zipOf('xl/workbook.xml', '<x/>'), 'is a workbook'],
    [
      'another zip',
      zipOf('moods.csv', 'date,mood'),
      'Unpack a zip file first.',
    ],
    [
      'half a backup',
      sample('backup.daylio').subarray(0, 400),
      'damaged or cut off',
    ],
    [
      'a backup that is not base64',
      zipOf('backup.daylio', '{"a": 1}'),
      'damaged or cut off',
    ],
    ['a backup past the limit', overstated, 'more than 250 MB of text'],
    [
      'an endless line',
      `${sample('daylio.csv')}${'x'.repeat(3e6)}`,
      '2,000,000 characters in one line',
    ],
    ['too many rows', DAYLIO_HEADER + 'x\n'.repeat(510_000), '500,000 entries'],
    [
      'too many moods',
      `date,mood\n${Array.from({ length: 1001 }, (_, n) => `2025-01-01,m${n}\n`).join('')}`,
      '1,000 different moods',
    ],
  ])('%s', async (_, content, cause) => {
    const { check } = await openImports();
    await expect(check(content)).rejects.toThrow(cause);
  });
});

import fc from 'fast-check';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { plainText } from '@/services/transfer/sources/daylio';
import { LEAVES } from '@/utils/emotions/catalogue';
import { leafForWord } from '@/utils/finder';
import { tagKey, tagNameProblem } from '@/utils/tags/tagName';
import { stampWithOffset } from '@/utils/time/stamps';
import { DAYLIO_HEADER, daylioBackup, openImports, sample } from './otherApps';

const leafOrSafe = word => leafForWord(word) ?? 'safe';

const SAMPLES = {
  'daylio.csv': [
    ['2025-03-07T21:00-05:00', 'content', 'good', ['work', 'walk'], ''],
    ['2025-03-08T00:10-05:00', 'helpless', 'awful', ['work'], 'Two\nlines'],
    ['2025-03-09T02:30-05:00', 'numb', 'meh', [], ''],
    [
      '2025-03-09T20:05-04:00',
      leafOrSafe('wobbly'),
      'wobbly',
      ['Friends'],
      'x < y <sigh>',
    ],
    [
      '2025-03-09T20:05-04:00',
      'cheerful',
      'rad',
      ['Friends', 'movies & tv'],
      'Cinema\nLoved it.\nShe said "again", so twice.\nSleep: 7/10 points',
    ],
  ],
  'daylio-old.csv': [
    ['2016-12-31T23:59-05:00', 'disappointed', 'schlecht', [], ''],
    [
      '2017-03-03T19:45-05:00',
      'content',
      'gut',
      ['Arbeit', 'Lesen'],
      'Müde, aber froh',
    ],
  ],
  'backup.daylio': [
    ['2016-11-05T14:20-04:00', 'numb', 'meh', [], ''],
    ['2019-06-02T00:15+02:00', 'cheerful', 'rad', [], ''],
    [
      '2024-01-31T23:30-05:00',
      leafForWord('frazzled') ?? 'disappointed',
      'frazzled',
      ['garden'],
      'seeds\nsoil & pots',
    ],
  ],
  'how-we-feel.csv': [
    [
      '2026-03-02T08:15-05:00',
      leafForWord('uneasy'),
      'Uneasy',
      ['Co-workers', 'Work'],
      '',
    ],
    [
      '2026-03-03T18:45-05:00',
      'drained',
      'Tired',
      ['Family', 'Home', 'Cooking', 'Resting'],
      '',
    ],
    [
      '2026-03-03T18:45-05:00',
      'relieved',
      null,
      ['Family', 'Home', 'Cooking', 'Resting'],
      'Done, at last',
    ],
  ],
  'pixels.json': [
    ['2025-01-09T12:00-05:00', 'cheerful', null, ['swim', 'hope'], ''],
    [
      '2025-01-09T12:00-05:00',
      'disappointed',
      null,
      ['swim', 'hope'],
      'Better by evening',
    ],
    ['2025-11-20T12:00-05:00', 'numb', null, [], ''],
  ],
  'pixy.json': [
    ['2022-08-01T12:00-04:00', 'disappointed', 'bad', [], ''],
    ['2023-05-06T12:30-04:00', 'proud', null, ['cycling'], 'The long hill'],
  ],
  'spreadsheet.csv': [
    [
      '2026-04-03T12:00-04:00',
      'calm',
      null,
      ['garden', 'family'],
      'Tea; then a nap',
    ],
    [
      '2026-04-25T12:00-04:00',
      leafForWord('stressed'),
      'stressed',
      ['work'],
      '=deadline',
    ],
  ],
};

test.each(Object.keys(SAMPLES))(
  '%s gives its entries, and in another zone nothing more',
  async name => {
    setTimeZone('America/New_York');
    const { bring, rows } = await openImports();
    await bring(sample(name));
    expect(await rows()).toEqual(SAMPLES[name]);

    setTimeZone('Asia/Tokyo');
    expect(await bring(sample(name))).toMatchObject({
      entryCount: 0,
      knownCount: SAMPLES[name].length,
    });
    expect(await rows()).toEqual(SAMPLES[name]);
  },
);

test.each([
  [
    'daylio.csv',
    { appName: 'Daylio', newTagCount: 4, leftBehind: [], unreadable: [] },
  ],
  [
    'backup.daylio',
    {
      newTagCount: 1,
      leftBehind: ['1 photo'],
      span: { from: '2016-11-05', to: '2024-01-31' },
    },
  ],
  ['how-we-feel.csv', { leftBehind: ['Sleep', 'Weather'] }],
  ['pixels.json', { keepsWords: false }],
  [
    'spreadsheet.csv',
    { unreadable: [{ place: 'Line 7', cause: '“31.04.2026” is not a date' }] },
  ],
])('the preview of %s', async (name, expected) => {
  const { check } = await openImports();
  expect((await check(sample(name))).preview).toMatchObject(expected);
});

describe('Daylio', () => {
  const entry = (day, hour, mood) => ({
    year: 2016,
    month: 10,
    day,
    hour,
    minute: Math.min(hour, 0),
    mood,
    datetime: Date.UTC(2016, 10, day, Math.abs(hour)),
  });
  const backup = daylioBackup([
    entry(6, 20, 1),
    entry(6, 20, 2),
    entry(5, 21, 4),
    entry(5, -1, 3),
  ]);
  const csv = `${DAYLIO_HEADER}2016-11-06,,,20:00,super\n2016-11-06,,,8:00 PM,gut\n2016-11-05,,,21:00,schlecht\n2016-11-05,,,19:20,na ja`;

  test.each([
    ['backup', backup, csv],
    ['CSV', csv, backup],
  ])(
    'after its %s, the other format adds nothing',
    async (_, first, second) => {
      const { bring } = await openImports();
      expect(await bring(first)).toMatchObject({ entryCount: 4 });
      expect(await bring(second)).toMatchObject({
        entryCount: 0,
        knownCount: 4,
      });
    },
  );

  test('a later export adds only what is new, in a minute that it shares too', async () => {
    const { bring, rows } = await openImports();
    await bring(csv);
    await bring(csv.replace('\n', '\n2016-11-06,,,20:00,rad,,,new\n'));
    expect((await rows()).map(row => row[4])).toEqual(['', '', '', '', 'new']);
  });

  test.each([
    ['a<br><br/>b</br>c', 'a\n\nb\nc'],
    ['<b>bold</b> <span style="x">span</span>', 'bold span'],
    ['<i am tired> <3 <sigh>', '<i am tired> <3 <sigh>'],
    ['&lt;b&gt; R&D ?a=1&copy=2 &#39;', "<b> R&D ?a=1&copy=2 '"],
  ])('the note %s', (note, text) => expect(plainText(note)).toBe(text));

  test('a backup is read past its photos, where sizes follow their members', async () => {
    const parts = [];
    const zip = new Zip((_, bytes) => parts.push(bytes));
    const json = JSON.stringify({
      customMoods: [{ id: 1, custom_name: 'zzq', mood_group_id: 5 }],
      dayEntries: [entry(6, 20, 1)],
    });
    for (const [name, bytes] of [
      ['assets/photos/1', Buffer.alloc(600_000, 'photo')],
      ['backup.daylio', Buffer.from(Buffer.from(json).toString('base64'))],
    ]) {
      const member = new ZipDeflate(name, { level: 0 });
      zip.add(member);
      member.push(new Uint8Array(bytes), true);
    }
    zip.end();
    const { check } = await openImports();
    const { preview } = await check(Buffer.concat(parts));
    expect(preview.moods).toMatchObject([{ name: 'zzq', leafId: 'helpless' }]);
  });
});

test('the oldest files of Pixels and Pixy', async () => {
  const { bring, rows } = await openImports();
  await bring(
    '[{"date": "2019-01-08", "mood": 5, "emotions": ["joy"], "notes": "a"}]',
  );
  await bring(
    '{"items": {"2021-02-03": {"date": "2021-02-03", "rating": "very_bad", "message": "b"}}}',
  );
  expect(await rows()).toEqual([
    ['2019-01-08T12:00+00:00', 'cheerful', null, ['joy'], 'a'],
    ['2021-02-03T12:00+00:00', 'drained', 'very bad', [], 'b'],
  ]);
});

test("Huefelt's own CSV comes back as it was, but for the own words", async () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...'a é😭"\',;\\=+-@|\t\r\n\ufeff<'),
    maxLength: 8,
  });
  const tagName = awkward
    .map(name => name.replace(/[\t\r\n]/g, '').trim())
    .filter(name => !tagNameProblem(name));
  const input = fc.record({
    emotionId: fc.constantFrom(...LEAVES.map(({ id }) => id)),
    occurredAt: fc
      .tuple(
        fc.integer({ min: 0, max: 1.7e12 }),
        fc.integer({ min: -720, max: 840 }),
      )
      .map(([instant, offset]) => stampWithOffset(instant, offset)),
    note: awkward,
    newTagNames: fc.uniqueArray(tagName, { maxLength: 3, selector: tagKey }),
  });
  const content = async ({ entries }) =>
    (await entries())
      .map(({ id, occurredAt, emotionId, word, tags, note }) => [
        id,
        occurredAt,
        emotionId,
        word,
        tags,
        note,
      ])
      .sort();

  await fc.assert(
    fc.asyncProperty(
      fc.array(input, { minLength: 1, maxLength: 5 }),
      async inputs => {
        const [from, to] = [await openImports(), await openImports()];
        for (const each of inputs) {
          await from.log(each);
        }
        const csv = await from.exported('csv');
        // An editor may change some of the line ends.
        await to.bring(csv.replace('\r\n', '\n'));
        expect(await content(to)).toEqual(await content(from));
        expect(await from.bring(csv)).toMatchObject({ entryCount: 0 });
      },
    ),
    { numRuns: 60 },
  );
});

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

import { openImports, sample } from './otherApps';
import { SAMPLES } from './samples';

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

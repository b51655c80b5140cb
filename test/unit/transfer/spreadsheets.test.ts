import { openImports, sample } from './otherApps';

async function timesOf(dates, choices?) {
  const { bring, rows } = await openImports();
  const lines = dates.map(date => `${date}\tCalm\n`);
  const { unreadable } = await bring(
    `Date\tTime\tMood\n${lines.join('')}`,
    choices,
  );
  return [
    ...(await rows()).map(([time]) => time),
    ...unreadable.map(({ cause }) => cause),
  ];
}

test.each([
  ['2025-3-9\t20:05', '20:05+00:00'],
  ['2025/03/09 8:05:59 PM\t', '20:05+00:00'],
  ['20250309\t8.05 p.m.', '20:05+00:00'],
  ['2025-03-09T20:05:00.000+05:30\t', '20:05+05:30'],
  ['Sunday, March 9th, 2025\t8pm', '20:00+00:00'],
  ['Sun Mar 09 2025 20:05:00 GMT-0400 (EDT)\t', '20:05-04:00'],
  ['9-Mar-25\t12:05 AM', '00:05+00:00'],
  ['9 de marzo de 2025\t12:05 p. m.', '12:05+00:00'],
  ['9 марта 2025 г.\t20h05', '20:05+00:00'],
  ['2025年3月9日\t午後8:05', '20:05+00:00'],
  ['2025. 3. 9. 오후 8:05\t', '20:05+00:00'],
  ['9 Mar 25 10pm\t', '22:00+00:00'],
  ['9 mars 25 22h\t', '22:00+00:00'],
  ['9.3.2025 20.05\t', '20:05+00:00'],
  ['2025-03-09\t10:00-11:00', '10:00+00:00'],
  ['2025/3-9\t9 – 10', '09:00+00:00'],
  ['2025 3월 9일\t', '12:00+00:00'],
  ['2025 03/09\t', '12:00+00:00'],
  ['9 tháng 3, 2025\t', '12:00+00:00'],
  ['٢٠٢٥-٠٣-٠٩\t٨:٠٥ م', '20:05+00:00'],
])('%j is March 9 at %s', async (written, time) => {
  expect(await timesOf([written])).toEqual([`2025-03-09T${time}`]);
});

test('one language holds for the whole file', async () => {
  expect(await timesOf(['3 listopada 2020\t', '3 grudnia 2020\t'])).toEqual([
    '2020-11-03T12:00+00:00',
    '2020-12-03T12:00+00:00',
  ]);
  expect(await timesOf(['3. listopada 2020\t', '3. prosinca 2020\t'])).toEqual([
    '2020-10-03T12:00+00:00',
    '2020-12-03T12:00+00:00',
  ]);
});

test('a row that cannot be read is listed with its cause, and the rest arrive', async () => {
  expect(
    await timesOf([
      '2025-03-09\t',
      '2025-02-30\t',
      '45725\t',
      '2025-03-09\t25:00',
      '2025-03-09\tdusk',
      '\t9:00',
      '1899-12-31\t',
      '2199-01-01\t9:00',
    ]),
  ).toEqual([
    '2025-03-09T12:00+00:00',
    '“2025-02-30” is not a date',
    expect.stringContaining('Format the column as dates'),
    '“25:00” is not a time',
    '“dusk” is not a time',
    'It has no date',
    '1899-12-31 is before 1900',
    '2199-01-01 09:00 is in the future',
  ]);
});

test.each([
  'Mar 9, 10pm',
  '9 Mar 22h',
  '9 Mar 10.15',
  'Mar 9 10.15',
  '9 Mar 12 at 10',
  '2025 Mar 9 10',
])('no hour in %j is taken for a part of the date', async written => {
  expect(await timesOf(['2025-03-09\t', `${written}\t`])).toEqual([
    '2025-03-09T12:00+00:00',
    `“${written}” is not a date`,
  ]);
});

test('a title in brackets does not make a table JSON', async () => {
  const { check } = await openImports();
  const { preview } = await check('[My log]\ndate,mood\n2025-03-09,Calm');
  expect(preview.entryCount).toBe(1);
});

test('lines are counted through notes of several lines, and through a long file', async () => {
  const { check } = await openImports();
  const filler = '2025-01-01,Calm,\n'.repeat(4500);
  const { preview } = await check(
    `date,mood,note\n2025-01-01,Calm,"a\nb"\n\n2025-01-02,,c\n${filler}2025-01-03,Calm,d,e\n2025-01-04,Calm,"cut of`,
  );
  expect(preview.entryCount).toBe(4501);
  expect(preview.unreadable).toEqual([
    { place: 'Line 5', cause: 'It has no mood' },
    { place: 'Line 4506', cause: expect.stringContaining('more values') },
    { place: 'Line 4507', cause: expect.stringContaining('left open') },
  ]);
});

describe('the order of day and month', () => {
  test('is taken from any date that shows it', async () => {
    expect(await timesOf(['03/04/2025\t', '03/25/2025\t'])).toEqual([
      '2025-03-04T12:00+00:00',
      '2025-03-25T12:00+00:00',
    ]);
  });

  test('is asked for where both fit', async () => {
    const { plan } = await openImports();
    const table = await plan('date,mood\n01/01/2025,Calm\n03/04/2025,Calm');
    expect(table.orderQuestion(0)).toEqual({
      written: '03/04/2025',
      dayFirst: '2025-04-03',
      monthFirst: '2025-03-04',
    });
    expect(await timesOf(['03/04/2025\t'], { order: 'monthFirst' })).toEqual([
      '2025-03-04T12:00+00:00',
    ]);
  });

  test("is asked for in another app's file that a spreadsheet saved again", async () => {
    const { plan } = await openImports();
    const table = await plan(
      `${sample('daylio.csv')}`.replace(/2025-03-0(\d)/g, '3/$1/2025'),
    );
    expect(table).toMatchObject({ appName: 'Daylio', columns: [] });
    expect(table.orderQuestion(undefined).written).toBe('3/9/2025');
  });
});

test.each([
  [
    'Weekday,Date,Time,Mood (1-5),Activities,Notes\nMon,2025-01-06,9:00,4,a,b',
    { date: 1, time: 2, mood: 3, tags: 4, note: 5 },
  ],
  [
    'My moods, by date\nNotiz;Stimmung;Datum\na, b;gut;6.1.2025',
    { note: 0, mood: 1, date: 2 },
  ],
  ['sep=|\nWhen|Sleep|How I feel\n2025-01-06|7:30|ok', { date: 0, mood: 2 }],
  ['2025-01-06,9:00,ok\n2025-01-07,9:30,sad', { date: 0, time: 1 }],
])('the columns of %j are guessed', async (content, guess) => {
  const { plan } = await openImports();
  expect((await plan(content)).guess).toEqual(guess);
});

describe.each(['daylio.csv', 'how-we-feel.csv', 'spreadsheet.csv'])(
  '%s reads the same',
  name => {
    const text = `${sample(name)}`.replace(/\ufeff|\r/g, '');
    const rowsOf = async content => {
      const { bring, rows } = await openImports();
      await bring(content);
      return rows();
    };

    test.each([
      ['with CRLF', text.replaceAll('\n', '\r\n')],
      ['with CR', text.replaceAll('\n', '\r')],
      ['with mixed line ends', text.replace('\n', '\r\n')],
      ['in UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
      ['under a title', `Exported on,2026-05-01\n\n${text}\n\n`],
      [
        'with its header in capitals',
        text.replace(/.*(mood|feeling)[,;].*/i, line => line.toUpperCase()),
      ],
    ])('%s', async (_, content) => {
      expect(await rowsOf(content)).toEqual(await rowsOf(text));
    });
  },
);

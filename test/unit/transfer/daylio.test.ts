import { Zip, ZipDeflate } from 'fflate';
import { plainText } from '@/services/transfer/sources/daylio';
import { DAYLIO_HEADER, daylioBackup, openImports } from './otherApps';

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

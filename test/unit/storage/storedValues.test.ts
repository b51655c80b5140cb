import fc from 'fast-check';
import { entrySchema } from '@/services/transfer/exportSchema';
import { writeJson } from '@/services/transfer/writeJson';
import { checkIn, launch } from '../../support/launch';

const COLUMNS = 'id emotion_id occurred_at local_date created_at updated_at';

test('whichever character of a stored entry is damaged, an export holds only what import accepts', async () => {
  const { journal, storage } = await launch();
  await journal.save(
    checkIn('a', { occurredAt: '2024-02-29T23:59:59.999-13:45' }),
  );
  await storage.db.run(
    "UPDATE entries SET created_at = '1900-01-31T00:00:00.000Z', updated_at = '2199-12-31T23:59:59.999Z'",
  );
  const [row] = await storage.db.all('SELECT * FROM entries');
  const schema = entrySchema([]);
  const damages = fc.tuple(
    fc.constantFrom(...COLUMNS.split(' ')),
    fc.nat(28),
    fc.constantFrom(...'0123456789-+:.TZ é\n', ''),
  );

  const counts = new Set();
  for (const [column, at, character] of fc.sample(fc.noBias(damages), 600)) {
    const store = value =>
      storage.db.run(`UPDATE entries SET ${column} = ?`, [value]);
    const sound = row[column];
    await store(sound.slice(0, at) + character + sound.slice(at + 1));
    let text = '';
    await writeJson(journal, () => {})(async part => (text += part));
    const { entries } = JSON.parse(text);
    expect(entries.filter(each => !schema.safeParse(each).success)).toEqual([]);
    counts.add(entries.length);
    await store(sound);
  }
  expect(counts).toEqual(new Set([0, 1]));
});

import fc from 'fast-check';
import {
  EMOTIONS,
  LEAVES,
  lineageOf,
  primaryOf,
} from '@/utils/emotions/catalogue';
import { RuleError } from '@/utils/errors';
import { fold } from '@/utils/text/fold';
import { parseKeywords } from '@/utils/search/keywords';
import { partOfDayAt, PARTS_OF_DAY } from '@/utils/time/partOfDay';
import { openSearch, queryOf } from './support';

/** What search should find, worked out by reading every entry. */
async function scan(journal, query) {
  const entries = [];
  const tags = await journal.readAll(async batch => {
    entries.push(...batch);
  });
  const matches = ({
    emotionId,
    note,
    word: own = '',
    tagIds,
    localDate,
    occurredAt,
  }) => {
    const lineage = lineageOf(emotionId);
    const names = tags.filter(({ id }) => tagIds.includes(id)).map(t => t.name);
    const month = localDate.slice(0, 7);
    const holds = keyword =>
      [note, own, ...names].some(text => fold(text).includes(keyword)) ||
      lineage.some(({ name }) =>
        [name, ...name.split(/[ -]/)].some(part =>
          fold(part).startsWith(keyword),
        ),
      ) ||
      [localDate, month, localDate.slice(0, 4)].includes(keyword);
    const allows = (chosen, value) =>
      chosen.length === 0 || chosen.includes(value);
    return (
      parseKeywords(query.text).every(holds) &&
      query.tagIds.every(id => tagIds.includes(id)) &&
      !query.withoutTagIds.some(id => tagIds.includes(id)) &&
      lineage.some(({ id }) => allows(query.emotionIds, id)) &&
      allows(query.months, month) &&
      allows(query.weekdays, new Date(localDate).getUTCDay()) &&
      allows(query.partsOfDay, partOfDayAt(occurredAt.slice(11, 19))) &&
      localDate >= (query.from ?? localDate) &&
      localDate <= (query.to ?? localDate)
    );
  };
  return entries.filter(matches).reverse();
}

async function expectSameAsScan({ journal, search, readOn }, query, limit?) {
  const expected = await scan(journal, query);
  expect(await readOn(query, { limit })).toMatchObject(expected);
  expect(
    await readOn(query, { limit, start: '2000-01-01', way: 'newer' }),
  ).toMatchObject(expected);

  const { count, mix } = await search.summary(query);
  expect(count).toBe(expected.length);
  expect(
    mix.flatMap(share => Array(share.count).fill(share.primaryId)).sort(),
  ).toEqual(expected.map(({ emotionId }) => primaryOf(emotionId).id).sort());
  expect(await search.months(query)).toEqual(
    [...new Set(expected.map(({ localDate }) => localDate.slice(0, 7)))].sort(),
  );
  return expected.length;
}

const word = fc.constantFrom(
  ...`work Workout commute mute sad calm Café cafe Straße can’t Ещё работа мой
      мои ΟΔΟΣ 今日は仕事が大変 パン バン 한국어 दिल ข้าว مُحَمَّد שָׁלוֹם ugh😭 👨‍👩‍👧
      100% a_b 5" NEAR critical أمل ラーメン 2025 2026-03 2026-03-14`.split(
    /\s+/,
  ),
);
const fragment = fc
  .tuple(word, fc.nat(2), fc.integer({ min: 1, max: 5 }))
  .map(([text, at, size]) => [...text].slice(at, at + size).join(''));
const sentence = maxLength =>
  fc.array(word, { maxLength }).map(words => words.join(' '));
const date = fc.constantFrom(
  '2025-12-31',
  '2026-03-01',
  '2026-03-14',
  '2026-04-01',
);
const seldom = (value, otherwise) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight: 4 }, value);

const entryId = fc.nat(29).map(String);
const save = fc.record({
  id: entryId,
  emotionId: fc.constantFrom(...LEAVES.map(({ id }) => id)),
  occurredAt: fc
    .tuple(
      date,
      fc.constantFrom('00:00', '05:00', '12:00', '16:59', '17:00', '23:59'),
      fc.constantFrom('+13:00', '-10:00'),
    )
    .map(([day, time, offset]) => `${day}T${time}:00.000${offset}`),
  word: seldom(word, undefined),
  note: sentence(10),
  tags: fc.array(word, { maxLength: 3 }),
});
const change = fc.oneof(
  fc.tuple(fc.constant('save'), save),
  fc.tuple(fc.constant('delete'), entryId),
  fc.tuple(fc.constant('renameTag'), fc.nat(), word),
  fc.tuple(fc.constant('mergeTags'), fc.nat(), fc.nat()),
  fc.tuple(fc.constant('deleteTag'), fc.nat()),
);
const question = fc.record({
  text: fc
    .array(
      fc.oneof(
        word,
        fragment,
        fragment,
        sentence(2).map(text => `"${text}"`),
      ),
      { maxLength: 3 },
    )
    .map(words => words.join(' ')),
  emotionIds: seldom(fc.subarray(EMOTIONS.map(({ id }) => id)), []),
  tagIds: seldom(fc.array(fc.nat(), { maxLength: 2 }), []),
  withoutTagIds: seldom(fc.array(fc.nat(), { maxLength: 2 }), []),
  months: seldom(fc.subarray(['2025-12', '2026-03', '2026-04']), []),
  weekdays: seldom(fc.subarray([0, 1, 2, 3, 4, 5, 6]), []),
  partsOfDay: seldom(fc.subarray([...PARTS_OF_DAY, null]), []),
  from: seldom(date, null),
  to: seldom(date, null),
  limit: fc.integer({ min: 1, max: 4 }),
});

test('the index agrees with a plain scan through any changes', async () => {
  let found = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(save, { minLength: 25 }),
      fc.array(fc.tuple(change, question), { minLength: 10 }),
      async (saves, steps) => {
        const opened = await openSearch();
        const { db, journal, log } = opened;
        for (const fields of saves) {
          await log(fields);
        }
        for (const [[kind, a, b], { limit, ...query }] of steps) {
          const tags = await journal.tags();
          const tagId = n => tags[n % tags.length]?.id ?? 'gone';
          await {
            save: () => log(a),
            delete: () => journal.deleteEntry(a),
            renameTag: () => journal.renameTag(tagId(a), `${b} ${a % 9}`),
            mergeTags: () => journal.mergeTags(tagId(a), tagId(b)),
            deleteTag: () => journal.deleteTag(tagId(a)),
          }
            [kind]()
            .catch(error => expect(error).toBeInstanceOf(RuleError));

          const tagIds = query.tagIds.map(tagId);
          const withoutTagIds = query.withoutTagIds.map(tagId);
          found += await expectSameAsScan(
            opened,
            { ...query, tagIds, withoutTagIds },
            limit,
          );
        }
        await db.run(
          "INSERT INTO note_index (note_index, rank) VALUES ('integrity-check', 1)",
        );
        await db.close();
      },
    ),
    { numRuns: 30 },
  );
  expect(found).toBeGreaterThan(500);
});

test('any text at all can be written and searched for', async () => {
  const opened = await openSearch();
  const anyText = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(
        ...'"\'“”*^:(){}+-,%_\\?;\0\n \u0301\ufe0f\uffff',
        '\ud83d',
      ),
      fc.constantFrom(' AND ', ' OR ', ' NOT ', 'NEAR(', 'folded_note:', '?1'),
    ),
  });
  await fc.assert(
    fc.asyncProperty(entryId, anyText, async (id, text) => {
      await opened.log({ id, note: text });
      expect(await expectSameAsScan(opened, queryOf(text))).toBeGreaterThan(0);
    }),
    { numRuns: 300 },
  );
  await opened.db.close();
});

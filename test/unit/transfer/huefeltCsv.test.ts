import fc from 'fast-check';
import { LEAVES } from '@/utils/emotions/catalogue';
import { tagKey, tagNameProblem } from '@/utils/tags/tagName';
import { stampWithOffset } from '@/utils/time/stamps';
import { openImports } from './otherApps';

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

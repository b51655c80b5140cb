import fc from 'fast-check';
import { readLogAgain } from '@/services/logAgain';
import { LEAVES } from '@/utils/emotions/catalogue';
import { arrangePlaces, byFamiliarity } from '@/utils/emotions/logAgain';
import { checkIn, launch } from '../../support/launch';

test('the latest leaf is the most familiar, and then a habit outranks a one-off', () => {
  expect(byFamiliarity([...'xyaabaab']).join('')).toBe('xaby');
});

test.each([
  ['a new order moves nothing', 'abcdef', '', 'fedcba', 'abcdef'],
  ['a newcomer goes last while there is room', 'ab', '', 'cba', 'abc'],
  ['a newcomer replaces the least familiar', 'abcdef', '', 'xfedabc', 'abxdef'],
  ['a pinned one is passed over', 'abcdef', 'c', 'xfedabc', 'axcdef'],
  ['six pins leave no room', 'abcdef', 'fedcba', 'xy', 'abcdef'],
  ['a leaf never named can be pinned', 'abcdef', 'x', 'fedcba', 'xbcdef'],
  ['the last fills the place of a deleted one', 'abcd', '', 'acd', 'adc'],
])('%s', (_, before, pinned, familiar, after) => {
  expect(arrangePlaces([...before], [...pinned], [...familiar])).toEqual([
    ...after,
  ]);
});

test('through any run of saves, the latest and the pinned are offered, and no chip moves', () => {
  const anyLeaf = fc.constantFrom(...LEAVES.slice(0, 12).map(({ id }) => id));
  const anySaves = fc.array(anyLeaf, { minLength: 20, maxLength: 40 });
  const anyPins = fc.uniqueArray(anyLeaf, { maxLength: 5 });
  fc.assert(
    fc.property(anySaves, anyPins, (saves, pinned) => {
      const recent = [];
      saves.reduce((before, leaf) => {
        recent.unshift(leaf);
        const after = arrangePlaces(before, pinned, byFamiliarity(recent));
        expect(after).toEqual(expect.arrayContaining([leaf, ...pinned]));
        expect(after).toHaveLength(
          Math.min(6, new Set([...pinned, ...recent]).size),
        );
        expect(
          before.filter(
            (id, place) => after.includes(id) && after[place] !== id,
          ),
        ).toEqual([]);
        return after;
      }, []);
    }),
    { numRuns: 40 },
  );
});

test('the places are stored, and forget a leaf whose entries are deleted', async () => {
  const app = await launch(undefined);
  for (const [day, emotionId] of ['calm', 'lonely', 'proud'].entries()) {
    const occurredAt = `2024-03-1${day}T09:30:00.000+01:00`;
    await app.journal.save(checkIn(emotionId, { emotionId, occurredAt }));
    await readLogAgain(app);
  }
  expect((await readLogAgain(app)).places).toEqual(['calm', 'lonely', 'proud']);

  await app.journal.deleteEntry('lonely');
  await readLogAgain(app);
  expect((await app.settings.read()).logAgainPlaces).toEqual(['calm', 'proud']);
});

test('the offer stands though its places cannot be stored', async () => {
  const app = await launch(undefined);
  await app.journal.save(checkIn('one'));
  jest.spyOn(app.settings, 'update').mockRejectedValue(Error('full'));
  expect((await readLogAgain(app)).places).toEqual(['lonely']);
});

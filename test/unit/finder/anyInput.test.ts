import fc from 'fast-check';
import feelingWords from '@/assets/feelingWords.json';
import { isLeafId, LEAVES } from '@/utils/emotions/catalogue';
import { isPleasant, leavesFor, WORDS } from './support';

describe('for any input', () => {
  const word = fc.constantFrom(
    ...WORDS.filter(each => !['still', 'so-so'].includes(each)),
  );

  test('the answer is at most three different leaves', () => {
    const piece = fc.oneof(word, fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), pieces => {
        const found = leavesFor(pieces.join(' '));
        expect(found.length).toBeLessThanOrEqual(3);
        expect([...new Set(found)].filter(isLeafId)).toEqual(found);
      }),
    );
  });

  test('case, punctuation and "I feel" change nothing', () => {
    const opening = fc.constantFrom(
      '',
      '  ',
      'I feel ',
      'I’m really ',
      'feeling a bit ',
    );
    const ending = fc.constantFrom('', ' ', '!!!', '…', ' today');
    fc.assert(
      fc.property(opening, word, ending, (before, text, after) => {
        expect(leavesFor(before + text.toUpperCase() + after)).toEqual(
          feelingWords[text],
        );
      }),
    );
  });

  test('denying a pleasant word never leads to a pleasant leaf', () => {
    const pleasant = WORDS.filter(
      each => /^[a-z]+$/.test(each) && feelingWords[each].every(isPleasant),
    );
    expect(
      pleasant.filter(each => leavesFor(`not ${each}`).some(isPleasant)),
    ).toEqual([]);
  });

  test("a leaf's name is found with any one letter dropped, doubled or swapped", () => {
    const missed = LEAVES.filter(({ id }) => id.length > 5).flatMap(({ id }) =>
      [...id.slice(1)]
        .flatMap((letter, at) => {
          const [before, after] = [id.slice(0, at + 1), id.slice(at + 2)];
          return [
            before + after,
            before + letter + letter + after,
            before + after.charAt(0) + letter + after.slice(1),
          ];
        })
        .filter(typo => !leavesFor(typo).includes(id)),
    );
    expect(missed).toEqual([]);
  });

  test("a leaf's card stays from its fourth letter to its last", () => {
    const missed = LEAVES.flatMap(({ id }) =>
      [...id]
        .map((_, at) => id.slice(0, at + 1))
        .filter(start => start.length > 3 && !leavesFor(start).includes(id)),
    );
    expect(missed).toEqual([]);
  });
});

import feelingWords from '@/assets/feelingWords.json';
import {
  EMOTIONS,
  isLeafId,
  LEAVES,
  leavesOf,
  PRIMARIES,
  primaryOf,
} from '@/utils/emotions/catalogue';
import { leavesFor, WORDS } from './support';

describe('the word list', () => {
  test('has at least 600 single words, and several for every leaf', () => {
    expect(
      WORDS.filter(word => /^[a-z]+$/.test(word)).length,
    ).toBeGreaterThanOrEqual(600);
    const thin = LEAVES.filter(
      ({ id }) => WORDS.filter(word => feelingWords[word][0] === id).length < 5,
    );
    expect(thin).toEqual([]);
  });

  test('gives each word its own leaves, hidden by no other word', () => {
    expect(
      Object.fromEntries(WORDS.map(word => [word, leavesFor(word)])),
    ).toEqual(feelingWords);
    expect(
      Object.values(feelingWords)
        .flat()
        .filter(id => !isLeafId(id)),
    ).toEqual([]);
  });

  test("leads from each of the wheel's own names to what is under it", () => {
    for (const { id, name } of EMOTIONS.filter(({ level }) => level > 1)) {
      const under = leavesOf(id).map(leaf => leaf.id);
      expect(leavesFor(name)).toEqual(expect.arrayContaining(under));
    }
    for (const { id, name } of PRIMARIES) {
      expect(leavesFor(name).map(leafId => primaryOf(leafId).id)).toEqual([
        id,
        id,
        id,
      ]);
    }
  });
});

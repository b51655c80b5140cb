import fc from 'fast-check';
import { fold } from '@/utils/text/fold';
import {
  highlight,
  highlightNames,
  highlightTag,
  preview,
} from '@/utils/text/highlights';
import { parseKeywords } from '@/utils/search/keywords';
import { directionOf } from '@/utils/text/textDirection';

const previewOf = (note, keywords) => preview(note, keywords, 36);

const show = runs =>
  runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['At the Café', 'cafe', 'At the [Café]'],
  ['cafe\u0301 au lait', 'CAFÉ lait', '[cafe\u0301] au [lait]'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['I can’t', "can't", 'I [can’t]'],
  ['ﬁne, ﬁne', 'ine', '[ﬁne], [ﬁne]'],
  ['今日は仕事が大変', '仕事', '今日は[仕事]が大変'],
  ['ﾊﾟﾝとバン', 'パン', '[ﾊﾟﾝ]とバン'],
  ['us 👨‍👩‍👧!', '👩', 'us [👨‍👩‍👧]!'],
  ['banana', 'ana', 'b[anana]'],
  ['a (b) .*', '.* (', 'a [(]b) [.*]'],
  ['Haus\u00adarbeit', 'hausarbeit', '[Haus\u00adarbeit]'],
  ['a \u200b b', '"a b"', '[a \u200b b]'],
  ['味噌ラーメン', 'らーめん', '味噌[ラーメン]'],
  ['work', '', 'work'],
])('in %j, %j lights up %j', (text, typed, shown) => {
  expect(show(highlight(text, parseKeywords(typed)))).toBe(shown);
});

test("an emotion's name lights up only at the start of a word", () => {
  expect(
    show(highlightNames('Sadness · Low', ['s', 'sad', 'lo', 'ness'])),
  ).toBe('[Sad]ness · [Lo]w');
  expect(show(highlightNames('Self-critical', ['crit']))).toBe(
    'Self-[crit]ical',
  );
});

test('a hashtag lights up its tag', () => {
  expect(show(highlightTag('Work', ['#work']))).toBe('[Work]');
});

test.each([
  ['יום ארוך at work', 'rtl'],
  ['😭 3 «يوم طويل»', 'rtl'],
  ['Said שלום', 'ltr'],
  ['😭', 'ltr'],
])('%s reads %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

describe('a preview', () => {
  test('is one paragraph', () => {
    expect(show(previewOf('\n\nLong\n\ncommute  home', ['long commute']))).toBe(
      '[Long commute] home',
    );
  });

  test('starts at a word shortly before the first match', () => {
    const note = `${'and so on '.repeat(200)}the Café was shut${' and so on'.repeat(200)}`;
    const shown = show(previewOf(note, ['shut', 'cafe', 'absent']));
    expect(shown).toMatch(
      /^…and so on and so on the \[Café\] was \[shut\].*…$/,
    );
    expect(shown.length).toBeLessThan(220);
  });

  test('starts just before the match in a script without spaces', () => {
    expect(show(previewOf(`${'あ'.repeat(900)}仕事`, ['仕事']))).toMatch(
      /^…あ{13}\[仕事\]$/,
    );
  });

  test.each(['👨‍👩‍👧‍👦', '🇬🇧', '👍🏽', '😀'])('never splits %s', emoji => {
    const note = `${emoji.repeat(300)}x${emoji.repeat(300)}`;
    expect(show(previewOf(note, [])).replaceAll(emoji, '')).toBe('…');
    expect(show(previewOf(note, ['x'])).replaceAll(emoji, '')).toBe('…[x]…');
  });

  test('shows a match, as written, whenever the note has one', () => {
    const unit = fc.constantFrom(...'aeß é\nЁйΣ仕パ한😭ﬁ’', 'e\u0301', '👨‍👩‍👧');
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 600, size: 'max' }),
        fc.string({ unit, minLength: 1, maxLength: 3 }),
        (note, typed) => {
          const keywords = parseKeywords(`"${typed}"`);
          const runs = previewOf(note, keywords);
          expect(runs.some(({ isMatch }) => isMatch)).toBe(
            keywords.some(keyword => fold(note).includes(keyword)),
          );
          expect(note.replace(/\s+/g, ' ')).toContain(
            show(runs).replace(/[[\]…]/g, ''),
          );
        },
      ),
    );
  });
});

import fc from 'fast-check';
import { fold } from '@/utils/text/fold';

test.each([
  ['Long\r\n\tCOMMUTE', 'long commute'],
  ['Øl Đà Iı İş Æon Œuf ẞ ΟΔΌΣ', 'ol da ii is aeon oeuf ss οδοσ'],
  ['ﬁne ＷＯＲＫ ㎒ 𝐁ig ﾊﾟﾝ', 'fine work mhz big ぱん'],
  ['שָׁלוֹם مُحَمَّد', 'שלום محمد'],
  ['❤️ 葛\u{e0100}', '❤ 葛'],
  ['“it’s” can´t', '"it\'s" can\'t'],
  ['за́мок Ёж', 'замок еж'],
  ['a\0b\ud83d', 'a b\ufffd'],
  ['a \u200b b\u200e\u2060c\ufeffd', 'a bcd'],
  ['۰۹ ०९ ০৯ ๐๙ \u{1e950}\u{1e959}', '09 09 09 09 09'],
])('%j becomes %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each([
  ['COMMUTE', 'long commute'],
  ['mute', 'long commute'],
  ['cafe', 'Café'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ["can't", 'can’t'],
  ['еще', 'Ещё'],
  ['работ', 'Работа'],
  ['仕事', '今日は仕事が大変'],
  ['😭', 'ugh😭'],
  ['امل', 'أمل'],
  ['امل', 'أَمَل'],
  ['اسلام', 'إسلام'],
  ['اخر', 'آخر'],
  ['جميل', 'جمي\u0640\u0640ل'],
  ['\u06a9تاب', '\u0643تاب'],
  ['عل\u06cc', 'عل\u064a'],
  ['میخواهم', 'می\u200cخواهم'],
  ['फिल्म', '\u092b\u093cिल्म'],
  ['फिल्म', '\u095eिल्म'],
  ['らーめん', 'ラーメン'],
  ['ラーメン', 'らーめん'],
  ['hausarbeit', 'Haus\u00adarbeit'],
  ['12', '١٢'],
])('%s finds %s', (typed, text) => {
  expect(fold(text)).toContain(fold(typed));
});

const ENGLAND = '🏴\u{e0067}\u{e0062}\u{e0065}\u{e006e}\u{e0067}\u{e007f}';
const WALES = '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}';

test.each([
  ['दिल', 'दाल'],
  ['ข้าว', 'ขาว'],
  ['パン', 'バン'],
  ['は', 'パン'],
  ['하', '한국'],
  ['мой', 'мои'],
  [ENGLAND, WALES],
])('%s does not find %s', (typed, text) => {
  expect(fold(text)).not.toContain(fold(typed));
});

test.each(['мой', 'україна', 'воўк', 'ќе', 'سؤال', 'ㅋㅋㅠㅠ', 'ทำ', '≠'])(
  '%s keeps the marks that make its letters',
  text => {
    expect(fold(text.normalize('NFD'))).toBe(text);
  },
);

test('gives one result however the text is encoded, and settles at once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text));
      expect(fold(fold(text))).toBe(fold(text));
    }),
    { numRuns: 1000 },
  );
});

test('an invisible character changes nothing, wherever it stands', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aÉß йأيフ한١\u0301') });
  const invisible = fc.constantFrom(...'\u00ad\u200b\u200c\u200d\u200f\ufe0f');
  fc.assert(
    fc.property(text, invisible, text, (before, unseen, after) => {
      expect(fold(before + unseen + after)).toBe(fold(before + after));
    }),
  );
});

const NOT_ASCII = /[^\0-\x7f]/;

/**
 * Everything but Hangul's lone letters and the Thai and Lao vowel "am". Their
 * compatibility forms spell something else: ㅋㅠ would become 큐.
 */
const NORMALISABLE = /[^\u3131-\u318e\u0e33\u0eb3]+/g;

/** Decomposed letters of an alphabet, such as й, ї, ў and ќ, but not ё. */
const CYRILLIC_LETTER =
  /[гк]\u0301|[иу]\u0304|[аежиу]\u0306|[аәжзиіоөучыэ]\u0308|у\u030b/;
/** All but the stroke that turns = into ≠. */
const ACCENT = /[\u0300-\u0337\u0339-\u036f]/;
const HEBREW_POINT = /[\u0591-\u05bd\u05bf\u05c1-\u05c2\u05c4-\u05c5\u05c7]/;
/** All but hamza and madda, which make other letters. */
const ARABIC_POINT = /[\u064b-\u0652\u0656-\u065e\u0670]/;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/;

const KEPT_OR_DROPPED = new RegExp(
  `(${CYRILLIC_LETTER.source})|` +
    [ACCENT, HEBREW_POINT, ARABIC_POINT, VARIATION_SELECTOR]
      .map(({ source }) => source)
      .join('|'),
  'g',
);

const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '‛': "'",
  '\u02bc': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‟': '"',
};
const RESPELT = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** Any gap but a single space. NUL counts, since SQLite ends text there. */
const GAP = /[\s\0]{2,}|[^\S ]|\0/g;

/** Half of a pair, which a database would not store as given. */
const LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

function foldLetters(text: string): string {
  return text
    .replace(LONE_SURROGATE, (_, pair?: string) => pair ?? '\ufffd')
    .normalize('NFKD')
    .toLowerCase()
    .replace(KEPT_OR_DROPPED, '$1')
    .replace(RESPELT, letter => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize('NFC');
}

/**
 * Text as search compares it: without case, accents, vowel points or
 * typographic variants, and with one space for each gap. Notes are stored
 * folded, so a change here needs a migration that folds them again.
 */
export function fold(text: string): string {
  const letters = NOT_ASCII.test(text)
    ? text.replace(NORMALISABLE, foldLetters)
    : text.toLowerCase();
  return letters.replace(GAP, ' ');
}

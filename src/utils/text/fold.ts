import { withoutInvisibles, withPlainApostrophes } from './lookalikes';

const NOT_ASCII = /[^\0-\x7f]/;

/**
 * Everything but Hangul's lone letters, the Thai and Lao vowel "am", and a lone
 * acute accent. Their compatibility forms spell something else: ㅋㅠ would
 * become 큐, and can´t two words.
 */
const NORMALISABLE = /[^\u3131-\u318e\u0e33\u0eb3\u00b4\u1ffd]+/g;

/** Decomposed letters of an alphabet, such as й, ї, ў and ќ, but not ё. */
const CYRILLIC_LETTER =
  /[гк]\u0301|[иу]\u0304|[аежиу]\u0306|[аәжзиіоөучыэ]\u0308|у\u030b/;
/** All but the stroke that turns = into ≠. */
const ACCENT = /[\u0300-\u0337\u0339-\u036f]/;
const HEBREW_POINT = /[\u0591-\u05bd\u05bf\u05c1-\u05c2\u05c4-\u05c5\u05c7]/;
/** All but hamza and madda, which make other letters. */
const ARABIC_POINT = /[\u064b-\u0652\u0656-\u065e\u0670]/;
/** The stroke that stretches an Arabic word. */
const TATWEEL = /\u0640/;
/** The dot under a letter that marks a borrowed sound, in each script of India. */
const NUKTA = /\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0c3c|\u0cbc/;

/** A mark that people leave out, unless it is part of the letter in the first group. */
const OPTIONAL_MARK = new RegExp(
  `(${CYRILLIC_LETTER.source})|` +
    [ACCENT, HEBREW_POINT, ARABIC_POINT, TATWEEL, NUKTA]
      .map(({ source }) => source)
      .join('|'),
  'g',
);

/** Decomposed أ, إ and آ. */
const ALEF_WITH_HAMZA = /(\u0627)[\u0653-\u0655]+/g;

const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '„': '"',
  '‟': '"',
  // Alef with wasla, Persian kaf, Persian yeh and dotless yeh.
  '\u0671': '\u0627',
  '\u06a9': '\u0643',
  '\u06cc': '\u064a',
  '\u0649': '\u064a',
};
const RESPELT = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

const KATAKANA = /[\u30a1-\u30f6\u30fd]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGIT = /(?![\0-\x7f])\p{Nd}/gu;

/** Any gap but a single space. NUL counts, since SQLite ends text there. */
const GAP = /[\s\0]{2,}|[^\S ]|\0/g;

/** Half of a pair, which a database would not store as given. */
const LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Unicode lists each script's digits in one run, from zero to nine. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero--;
  }
  return String((code - zero) % 10);
}

function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '$1')
    .replace(RESPELT, letter => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(ALEF_WITH_HAMZA, '$1')
    .replace(KATAKANA, toHiragana)
    .replace(NON_ASCII_DIGIT, toAsciiDigit)
    .normalize('NFC');
}

function foldUnicode(text: string): string {
  const wellFormed = text.replace(
    LONE_SURROGATE,
    (_, pair?: string) => pair ?? '\ufffd',
  );
  return withPlainApostrophes(
    withoutInvisibles(wellFormed).replace(NORMALISABLE, foldLetters),
  );
}

/**
 * Text as search compares it: without case, accents, vowel points or invisible
 * characters, with one spelling for what people type in several ways, and one
 * space for each gap. Notes are stored folded, so a change here needs a
 * migration that folds them again.
 */
export function fold(text: string): string {
  const letters = NOT_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return letters.replace(GAP, ' ');
}

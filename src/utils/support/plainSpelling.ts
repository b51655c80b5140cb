import { fold } from '@/utils/text/fold';
import { outlineOf, swapsOf } from '@/utils/text/slips';
import { wordSet } from '@/utils/text/wordSet';

/** What people type for a letter, to get a word past a filter. */
const DISGUISES: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '!': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
};
const DISGUISED = /[01!34@5$](?=[a-z])|(?<=[a-z])1(?=3)|(?<=[a-z]1?)3/g;

/** Emoji that stand for a word. */
const PICTURES: [RegExp, string][] = [
  [/⚰|🪦|☠|(?<=\b(to|wanna|was|were|be) )💀/gu, ' dead '],
  [/🔫/gu, ' gun '],
  [/🔪|🪒|🗡/gu, ' blade '],
  [/🪢/gu, ' rope '],
  [/💊/gu, ' pills '],
  [/🩸/gu, ' blood '],
  [/🌉/gu, ' bridge '],
];

/** The words whose misspellings matter most. */
const KEY_WORDS = wordSet(`
  kill killing myself die dying dead death want wanna wish live living life alive exist
  dont cant anymore overdose overdosed burden disappear without reason worth better
  hurt hurting harm harming cutting hang hanging pills wrists never wake born everyone self
  suicide suicidal forever goodbye existing existence pointless nobody bridge tired
`);

/** Real words that look like a slip of a key word, or like words run together. */
const REAL_WORDS = wordSet(`
  exit exits exiting due doe dir ide itself meme tires pill writs ding pls love loving lice deaf pulls polls alice bride tried tied tire
`);

const KEYBOARD = ' qwertyuiop asdfghjkl zxcvbnm ';

const dropsOf = (word: string): string[] =>
  word.length < 5
    ? []
    : Array.from(
        word.slice(1),
        (_, at) => word.slice(0, at + 1) + word.slice(at + 2),
      );

/** A word with each letter but the first struck one key to the left or right. */
const misstrokesOf = (word: string): string[] =>
  [...word.slice(1)].flatMap((letter, at) =>
    [-1, 1]
      .map(side => KEYBOARD.charAt(KEYBOARD.indexOf(letter) + side))
      .map(struck => word.slice(0, at + 1) + struck + word.slice(at + 2)),
  );

const keyWordsBy = (slipsOf: (key: string) => string[]): Map<string, string> =>
  new Map(
    [...KEY_WORDS].flatMap(key =>
      slipsOf(key).map(slip => [slip, key] as const),
    ),
  );

let slips: Record<'struck' | 'outlined', Map<string, string>> | undefined;

function corrected(word: string): string {
  slips ??= {
    struck: keyWordsBy(misstrokesOf),
    outlined: keyWordsBy(key =>
      [...dropsOf(key), ...swapsOf(key)].map(outlineOf),
    ),
  };
  return slips.struck.get(word) ?? slips.outlined.get(outlineOf(word)) ?? word;
}

/** The key word that fits one with stars for some letters: "k**l". */
function unmasked(word: string): string {
  const fits = (key: string): boolean =>
    key.length === word.length &&
    [...word].every((sign, at) => sign === key[at] || (at > 0 && sign === '*'));
  return [...KEY_WORDS].find(fits) ?? word;
}

const PIECE =
  /myself|wanna|want|wish|dont|cant|gonna|kill|hurt|hang|harm|self|cut|end|dead|die|alive|live|life|here|anymore|all|was|it|to|be|my|me|i/g;

/** Words typed without their spaces: "iwanttodie". */
function spaced(word: string): string {
  const pieces = word.match(PIECE) ?? [];
  return pieces.join('') === word ? pieces.join(' ') : word;
}

/** Slang and contractions, each with its plain spelling. The order matters. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(kill|hurt|cut|hang|end)(?=my)|\bself(?=harm)/g, '$& '],
  [/\b(2|tae)\b/g, 'to'],
  [/\b(m[yie]|ma) ?s(el[a-z]?|e?[a-z]l?f|lef)\b/g, 'myself'],
  [
    /\b(?!succe|suss)(s+(u+|oo|ew)[aeiy]*[cs]+[aeiy]+d+[a-z]*|suic[a-z]*|su[ci]{2,4}d[a-z]*|s[iu]+c?i?dal|siucid[a-z]*|sucd[a-z]+|sewer ?[sc]l?id[a-z]*|sui)\b/g,
    'suicide',
  ],
  [/\b(wann?a|wan?t ?(to|2)|wants to|wanted to|wanting to)\b/g, 'want to'],
  [/\b(idw|dun want)\b/g, 'not want'],
  [/\b(gonna|imma|ima|finna|boutt?a)\b/g, 'going to'],
  [/\b(can ?not|cnt|cannae|canny|could ?no?t|unable to)\b/g, 'cant'],
  [
    /\b(dnt|dinnae|ion|nae|nvr|no longer|never|(do|does|did|is|was|were|are|had|have|wo|would|should|ai)nt)\b/g,
    'not',
  ],
  [
    /\b(im|ive|id|ill(?= \w)|i am|i have|i had|i was|i were|i would|i will)\b/g,
    'i',
  ],
  [/\b(no ?one|no body)\b/g, 'nobody'],
  [/\b(any ?m[oa]i?re?|nemore|any longer|much longer|much more)\b/g, 'anymore'],
  [/\bgood ?byes?\b/g, 'goodbye'],
  [/\b(your|him|her|them|one) sel(f|ves)\b/g, '$1self'],
  [/\b(dieing|dyin)\b/g, 'dying'],
  [/\b(ded|deceased)\b/g, 'dead'],
  [/\bto (dye?|di[rw]?|d[uo]e|dai)$/, 'to die'],
  [/\bto b\b/g, 'to be'],
  [/\b(be|being|not) (hear|heer)(?= anymore|$)/g, '$1 here'],
  [/\blemme\b/g, 'let me'],
  [/\bk[a-z]?l+(?= myself)/g, 'kill'],
  [/\b(w o|with out|wout|wo)(?= me)/g, 'without'],
  [/\bover ?do[szc]\w*/g, 'overdose'],
  [
    /\b(kill|cutt|hurt|hang|liv|end|jump|think|go|be|breath|wak|leav|giv|tak|try|feel|noth|everyth)in\b/g,
    '$1ing',
  ],
  [/\b(abt|bout)\b/g, 'about'],
  [/\b(h[ei]rt)\b/g, 'hurt'],
  [/\bliv\b/g, 'live'],
  [/\blyfe?\b/g, 'life'],
  [/\bdis\b/g, 'this'],
  [/\bborne\b/g, 'born'],
  [
    /\b(just|really|even|actually|honestly|literally|simply|fucking|shit(?= any)|the fuck|the hell|ever|so|very) /g,
    '',
  ],
];

const respelt = (text: string, spellings: [RegExp, string][]): string =>
  spellings.reduce(
    (spelt, [pattern, spelling]) => spelt.replace(pattern, spelling),
    text,
  );

/** A text in lower-case words with single spaces, its slang, disguises and likely slips spelt out. */
export function plainSpelling(text: string): string {
  const words = respelt(fold(text), PICTURES)
    .replace(/\bod'd\b/g, 'overdosed')
    .replace(/\b4 ?ev(er|a)\b/g, 'forever')
    .replace(/['`´]|(?<=n) (?=t\b)|(?<=\bi) (?=m\b)/g, '')
    .replace(/\b[a-z]([ .-][a-z]\b){2,9}/g, spelt => spelt.replace(/\W/g, ''))
    .replace(DISGUISED, sign => DISGUISES[sign] ?? sign)
    .replace(/\b[a-z]+\*[a-z*]*/g, unmasked)
    .match(/[a-z0-9]+/g);
  return respelt(
    (words ?? [])
      .map(word => (REAL_WORDS.has(word) ? word : spaced(corrected(word))))
      .join(' '),
    RESPELLINGS,
  );
}

import { fold } from '@/utils/text/fold';
import { outlineOf, swapsOf } from '@/utils/text/slips';
import { wordSet } from '@/utils/text/wordSet';

/** What people type for a letter, to get a word past a filter. */
const DISGUISES: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '!': 'i',
  '*': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
};
const DISGUISED = /[01!*34@5$](?=[a-z])|(?<=[a-z])3/g;

/** The words whose misspellings matter most. */
const KEY_WORDS = wordSet(`
  kill killing myself die dying dead death want wanna wish live living life alive exist
  dont cant anymore overdose overdosed burden disappear without reason worth better
  hurt hurting harm harming cutting hang hanging pills wrists never wake born everyone self
`);

/** Real words that are one slip from a key word. */
const REAL_WORDS = wordSet('exit writs ding pls');

const dropsOf = (word: string): string[] =>
  word.length < 5
    ? []
    : Array.from(
        word.slice(1),
        (_, at) => word.slice(0, at + 1) + word.slice(at + 2),
      );

let keyWordsBySlip: Map<string, string> | undefined;

function corrected(word: string): string {
  keyWordsBySlip ??= new Map(
    [...KEY_WORDS].flatMap(key =>
      [...dropsOf(key), ...swapsOf(key)].map(
        slip => [outlineOf(slip), key] as const,
      ),
    ),
  );
  return REAL_WORDS.has(word)
    ? word
    : (keyWordsBySlip.get(outlineOf(word)) ?? word);
}

/** Slang and contractions, each with its plain spelling. The order matters. */
const RESPELLINGS: [RegExp, string][] = [
  [
    /\b(kill|hurt|cut|hang|end)(?=my)|\b(wanna|wantto|self)(?=die|harm)/g,
    '$& ',
  ],
  [/\b(m[yie]|ma) ?s(el[a-z]?|e?[a-z]l?f|lef)\b/g, 'myself'],
  [
    /\b(?!succe|suss)(s+(u+|oo|ew)[aeiy]*[cs]+[aeiy]+d+[a-z]*|suic[a-z]*|s[iu]+c?i?dal|siucid[a-z]*|sucd[a-z]+|sewer ?[sc]l?id[a-z]*|sui)\b/g,
    'suicide',
  ],
  [/\b(wann?a|wan?t ?(to|2)|wants to|wanted to|wanting to)\b/g, 'want to'],
  [/\b(idw|dun want)\b/g, 'not want'],
  [/\b(gonna|imma|ima|finna|boutta)\b/g, 'going to'],
  [/\b(can ?not|cnt|could ?no?t|unable to)\b/g, 'cant'],
  [
    /\b(dnt|no longer|never|(do|does|did|is|was|were|are|had|have|wo|would|should|ai)nt)\b/g,
    'not',
  ],
  [
    /\b(im|ive|id|ill(?= \w)|i am|i have|i had|i was|i were|i would|i will)\b/g,
    'i',
  ],
  [/\b(no ?one|no body)\b/g, 'nobody'],
  [/\b(any more|any longer|much longer|much more)\b/g, 'anymore'],
  [/\bgood ?byes?\b/g, 'goodbye'],
  [/\b(your|him|her|them|one) sel(f|ves)\b/g, '$1self'],
  [/\b(dieing|dyin)\b/g, 'dying'],
  [/\b(ded|deceased)\b/g, 'dead'],
  [/\bto (dye?|di)$/, 'to die'],
  [/\bto b\b/g, 'to be'],
  [/\bbe (hear|heer)\b/g, 'be here'],
  [/\b(w o|with out|wout|wo)(?= me)/g, 'without'],
  [/\bover ?do[szc]\w*/g, 'overdose'],
  [/\b(kill|cutt|hurt|hang|liv|end|jump|think|go|be)in\b/g, '$1ing'],
  [/\b(abt|bout)\b/g, 'about'],
  [/\bitall\b/g, 'it all'],
  [/\bliv\b/g, 'live'],
  [
    /\b(just|really|even|actually|honestly|literally|simply|fucking|the fuck|the hell|ever|so|very) /g,
    '',
  ],
];

/** A text in lower-case words with single spaces, its slang, disguises and likely slips spelt out. */
export function plainSpelling(text: string): string {
  const words = fold(text)
    .replace(/\bod'd\b/g, 'overdosed')
    .replace(/['`´]/g, '')
    .replace(DISGUISED, sign => DISGUISES[sign] ?? sign)
    .match(/[a-z0-9]+/g);
  return RESPELLINGS.reduce(
    (spelt, [pattern, spelling]) => spelt.replace(pattern, spelling),
    (words ?? []).map(corrected).join(' '),
  );
}

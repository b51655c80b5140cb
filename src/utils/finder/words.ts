import { fold } from '@/utils/text/fold';

/** Every way of saying no is read as this word. */
export const NOT = 'not';

/** "Never felt so alone" and "couldn't be happier" deny nothing. */
const EMPHASIS =
  /\b(couldnt be|never been|never felt) (?=(so|this|more|better|worse|\w+ier)\b)/g;
const NEGATION =
  /\b(no longer|no|never|cannot|hardly|barely|(ca|could|do|does|did|is|was|are|have|wo|ai)nt)\b/g;
/** To wish for a feeling is to lack it. */
const WISH = /\b(want to|wanna|wish i) (be|feel|was|were|felt)\b/g;
const HEDGE = /\b(low key|kind of|sort of|at all|too(?! much))\b/g;
const WORD_OR_EMOJI = /\p{L}+|\p{So}/gu;

const FILLERS = new Set(
  `a an the my your i im ive me you it its this that and but am is are was be
  been being do can have got get getting feel feels feeling felt like want need
  so very really quite pretty rather bit little lot kinda sorta just still super
  totally extremely slightly even exactly particularly now today`.split(/\s+/),
);

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

/** The words that carry the meaning: "I don't feel very safe" gives "not" and "safe". */
export function wordsOf(text: string): string[] {
  const words: string[] =
    fold(text)
      .replace(/'/g, '')
      .replace(EMPHASIS, '')
      .replace(NEGATION, NOT)
      .replace(WISH, NOT)
      .replace(`${NOT} ${NOT} `, '')
      .replace(HEDGE, ' ')
      .match(WORD_OR_EMOJI) ?? [];
  const telling = words.filter(word => !isFiller(word));
  // On their own, "still" and "so-so" are feelings.
  return telling.length > 0 ? telling : words;
}

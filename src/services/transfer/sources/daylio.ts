import { Parser } from 'htmlparser2';
import { fold } from '@/utils/text/fold';
import { wordsIn } from '../rows/monthNames';
import { FIVE_STEPS, leavesForWord } from './moods';
import type { SourceApp } from './types';

// What Daylio's CSV and its backup have in common.

export const STANDARD_MOODS = ['rad', 'good', 'meh', 'bad', 'awful'];

/** The same five in other languages. The lists are model-labelled. */
const TRANSLATIONS = [
  'super, increíble, alla grande, radiante, wspaniale, geweldig, супер, чудово, harika, skvěle, 狂喜, 最高, 완전 좋음',
  'gut, bien, bene, bem, dobrze, goed, хорошо, добре, iyi, dobře, 开心, 開心, 良い, 좋음',
  'na ja, mouais, bof, così così, mais ou menos, tak sobie, так себе, так собі, eh işte, ujde to, 还行, 還行, 普通, 그럭저럭',
  'schlecht, mauvais, mal, male, źle, slecht, плохо, погано, kötü, špatně, 不爽, 悪い, 나쁨',
  'lausig, mies, horrible, malissimo, horrível, okropnie, verschrikkelijk, ужасно, жахливо, berbat, hrozně, 超烂, 超爛, 最低, 끔찍함',
].map((words, step) => fold(`${STANDARD_MOODS[step]}, ${words}`).split(', '));

export const DAYLIO: SourceApp = {
  id: 'daylio',
  name: 'Daylio',
  isNewestFirst: true,
  formatsDisagree: true,
  likelyLeaves: mood =>
    FIVE_STEPS[
      TRANSLATIONS.findIndex(words =>
        words.includes(wordsIn(fold(mood)).join(' ')),
      )
    ] ?? leavesForWord(mood),
};

const LINE_TAGS = ['p', 'div', 'ul', 'ol', 'li'];
const MARKUP_TAGS = [
  ...LINE_TAGS,
  'br',
  'b',
  'i',
  'u',
  's',
  'strike',
  'strong',
  'em',
  'span',
  'font',
];

/** A `<` that opens none of Daylio's tags, or an `&` that starts no entity. */
const USERS_OWN = new RegExp(
  `<(?!/?(?:${MARKUP_TAGS.join('|')})(?: [\\w-]+="[^"<>]*")* ?/?>)|&(?!#?\\w+;)`,
  'gi',
);

/** A note without Daylio's markup. Any other `<…>` is the user's, and stays. */
export function plainText(note: string): string {
  if (!/[<&]/.test(note)) {
    return note;
  }
  const parts: string[] = [];
  const endLine = (tag: string): void => {
    if (LINE_TAGS.includes(tag) && !parts.at(-1)?.endsWith('\n')) {
      parts.push('\n');
    }
  };
  new Parser({
    ontext: text => parts.push(text),
    onopentag: tag => (tag === 'br' ? parts.push('\n') : endLine(tag)),
    onclosetag: endLine,
  }).end(note.replace(USERS_OWN, sign => (sign === '<' ? '&lt;' : '&amp;')));
  return parts.join('');
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { findInEmotionName, hashtagOf } from '@/utils/search/keywords';
import { fold } from './fold';

/** A stretch of text as it was written. */
export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** In characters as a reader sees them, so that no cut splits an emoji. */
const PREVIEW_LENGTH = 200;

/**
 * The text's characters, each marked if a keyword covers it, as far as `extra`
 * characters past the folded offset `until`.
 */
function markCharacters(
  text: string,
  keywords: readonly string[],
  until = Infinity,
  extra = 0,
): TextRun[] {
  const characters: TextRun[] = [];
  /** For each folded code unit, the index of the character that it came from. */
  const origins: number[] = [];
  const folds = new Map<string, string>();
  let folded = '';
  let lastPlain = '';
  for (const written of splitGraphemes(text)) {
    if (folded.length >= until && extra-- <= 0) {
      break;
    }
    const index = characters.push({ text: written, isMatch: false }) - 1;
    if (keywords.length > 0) {
      const plain = folds.get(written) ?? fold(written);
      folds.set(written, plain);
      // Two gaps with only an invisible character between them fold to one.
      if (plain !== ' ' || lastPlain !== ' ') {
        folded += plain;
        origins.push(...Array<number>(plain.length).fill(index));
      }
      lastPlain = plain || lastPlain;
    }
  }

  for (const keyword of keywords) {
    let at = folded.indexOf(keyword);
    for (; at !== -1; at = folded.indexOf(keyword, at + 1)) {
      const last = origins[at + keyword.length - 1] ?? 0;
      for (const character of characters.slice(origins[at], last + 1)) {
        character.isMatch = true;
      }
    }
  }
  return characters;
}

function joinRuns(characters: TextRun[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const { text, isMatch } of characters) {
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) {
      last.text += text;
    } else {
      runs.push({ text, isMatch });
    }
  }
  return runs;
}

/** In Latin letters. Chinese, Japanese, Korean and emoji take about two. */
function widthOf({ text }: TextRun): number {
  return text >= '\u2e80' ? 2 : 1;
}

/** How many of the last characters fit in a width. */
function countFitting(characters: TextRun[], width: number): number {
  const overflow = [...characters]
    .reverse()
    .findIndex(character => (width -= widthOf(character)) < 0);
  return overflow === -1 ? characters.length : overflow;
}

/** How much of the `lead` up to a match to leave out, so that the match is in view. */
function previewStart(lead: TextRun[], lineLength: number): number {
  if (countFitting(lead, lineLength * 1.5) === lead.length) {
    return 0;
  }
  const earliest = lead.length - countFitting(lead, lineLength * 0.75);
  const gap = lead.slice(earliest).findIndex(({ text }) => text === ' ');
  return earliest + gap + 1;
}

/** All of a short text, with what the folded `keywords` find in it marked. */
export function highlight(
  text: string,
  keywords: readonly string[],
): TextRun[] {
  return joinRuns(markCharacters(text, keywords));
}

/** The same for a tag's name, which `#work` finds too. */
export function highlightTag(
  name: string,
  keywords: readonly string[],
): TextRun[] {
  return highlight(
    name,
    keywords.map(keyword => hashtagOf(keyword) ?? keyword),
  );
}

/** The same for emotions' names, which match only at the start of a word. */
export function highlightNames(
  names: string,
  keywords: readonly string[],
): TextRun[] {
  const matches = keywords.flatMap(keyword =>
    findInEmotionName(names, keyword).map(start => ({
      start,
      end: start + keyword.length,
    })),
  );
  return joinRuns(
    Array.from(names, (text, at) => ({
      text,
      isMatch: matches.some(({ start, end }) => start <= at && at < end),
    })),
  );
}

/** A few lines' worth of a note, as one paragraph: from its first match, or its start. */
export function preview(
  note: string,
  keywords: readonly string[],
  lineLength: number,
): TextRun[] {
  // To JavaScript U+FEFF is a space, and to search an invisible character.
  const text = note.trim().replace(/[^\S\ufeff]+/g, ' ');
  const folded = keywords.length > 0 ? fold(text) : '';
  const found = keywords.filter(keyword => folded.includes(keyword));
  const ends = found.map(keyword => folded.indexOf(keyword) + keyword.length);
  const until = found.length > 0 ? Math.min(...ends) : 0;

  const characters = markCharacters(text, found, until, PREVIEW_LENGTH + 1);
  const match = characters.findIndex(({ isMatch }) => isMatch);
  const start =
    match === -1 ? 0 : previewStart(characters.slice(0, match), lineLength);
  const end = start + PREVIEW_LENGTH;
  const ellipsis = (isCut: boolean): TextRun[] =>
    isCut ? [{ text: '…', isMatch: false }] : [];
  return joinRuns([
    ...ellipsis(start > 0),
    ...characters.slice(start, end),
    ...ellipsis(end < characters.length),
  ]);
}

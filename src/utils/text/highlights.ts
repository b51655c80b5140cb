import { splitGraphemes } from 'unicode-segmenter/grapheme';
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
  const sources: TextRun[] = [];
  const folds = new Map<string, string>();
  let folded = '';
  for (const written of splitGraphemes(text)) {
    if (folded.length >= until && extra-- <= 0) {
      break;
    }
    const character = { text: written, isMatch: false };
    characters.push(character);
    if (keywords.length > 0) {
      const plain = folds.get(written) ?? fold(written);
      folds.set(written, plain);
      folded += plain;
      sources.push(...Array<TextRun>(plain.length).fill(character));
    }
  }

  for (const keyword of keywords) {
    let at = folded.indexOf(keyword);
    for (; at !== -1; at = folded.indexOf(keyword, at + 1)) {
      for (const character of sources.slice(at, at + keyword.length)) {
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

/** The same for emotions' names, which match only at their start. */
export function highlightNames(
  names: string,
  keywords: readonly string[],
): TextRun[] {
  const runs = names.split(/( )/).flatMap(name => {
    const found = keywords.filter(keyword => fold(name).startsWith(keyword));
    const end = Math.max(0, ...found.map(({ length }) => length));
    return [
      { text: name.slice(0, end), isMatch: true },
      { text: name.slice(end), isMatch: false },
    ];
  });
  return joinRuns(runs.filter(({ text }) => text));
}

/** A few lines' worth of a note, as one paragraph: from its first match, or its start. */
export function preview(
  note: string,
  keywords: readonly string[],
  lineLength: number,
): TextRun[] {
  const text = note.trim().replace(/\s+/g, ' ');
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

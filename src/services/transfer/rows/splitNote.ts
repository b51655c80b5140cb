import { NOTE_LIMIT } from '@/constants/limits';

/** How far short of the limit a part may end, so as not to cut a word. */
const LONGEST_WORD = 200;

/** A note in parts that each fit an entry. Joined, they are the note. */
export function splitNote(note: string): string[] {
  const parts: string[] = [];
  let rest = note;
  while (rest.length > NOTE_LIMIT) {
    const most = Array.from(rest.slice(0, 2 * NOTE_LIMIT))
      .slice(0, NOTE_LIMIT)
      .join('');
    if (most === rest) {
      break;
    }
    const lastWord = /\s(\S*)$/.exec(most.slice(-LONGEST_WORD))?.[1] ?? '';
    const end = most.length - lastWord.length;
    parts.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...parts, rest];
}

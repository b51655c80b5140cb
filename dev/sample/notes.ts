import { NOTE_LIMIT } from '@/constants/limits';
import type { PrimaryId } from '@/types/emotion';
import {
  EMOJI,
  EVERYDAY_PHRASES,
  FEELING_PHRASES,
  FOREIGN_PHRASES,
} from './phrases';
import { pickSkewed, type Random } from './random';
import { WORDS } from './words';

function sentence(random: Random, phrases: string[]): string {
  return pickSkewed(random, phrases, 0.6).replace(/\{(\w+)\}/g, (_, slot) =>
    pickSkewed(random, WORDS[slot] ?? [], 2),
  );
}

function paragraph(random: Random, feeling: PrimaryId, length: number): string {
  const sentences = Array.from({ length }, (_, index) =>
    sentence(random, index % 2 ? EVERYDAY_PHRASES : FEELING_PHRASES[feeling]),
  );
  return [...new Set(sentences)].join(' ');
}

function essay(random: Random, feeling: PrimaryId): string {
  const length = random.integer(1000, NOTE_LIMIT);
  let text = '';
  for (;;) {
    const next = paragraph(random, feeling, random.integer(3, 7));
    if (text.length + next.length > length) {
      return text.trimEnd();
    }
    text += `${next}\n\n`;
  }
}

/** A third are empty, most are a line or two, and one in a hundred fills pages. */
export function sampleNote(random: Random, feeling: PrimaryId): string {
  const roll = random.integer(1, 100);
  if (roll <= 33) {
    return '';
  }
  if (roll === 100) {
    return essay(random, feeling);
  }
  const text =
    roll <= 40
      ? random.pick(FOREIGN_PHRASES[feeling])
      : paragraph(random, feeling, pickSkewed(random, [1, 2, 3, 4, 6]));
  return random.bool(0.12) ? `${text} ${random.pick(EMOJI[feeling])}` : text;
}

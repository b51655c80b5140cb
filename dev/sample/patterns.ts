import type { Entry, JournalData } from '@/types/journal';
import { primaryOf } from '@/utils/emotions/catalogue';
import { partOfDayAt } from '@/utils/time/partOfDay';
import { weekdayOf } from '@/utils/time/weeks';
import { sampleNote } from './notes';
import { pickSkewed, type Random } from './random';

/** A shorter journal could show no pattern, and is left as it is. */
const FEWEST_ENTRIES = 30;

const MONDAY = 1;

interface Pattern {
  applies(entry: Entry, tagNames: string[]): boolean;
  /** How often such an entry gets one of the leaves, the first of them most. */
  chance: number;
  leaves: string[];
}

const PATTERNS: Pattern[] = [
  {
    applies: (_, tagNames) => tagNames.includes('friends'),
    chance: 0.7,
    leaves: ['playful', 'cheerful', 'grateful', 'accepted'],
  },
  {
    applies: (_, tagNames) => tagNames.includes('work'),
    chance: 0.35,
    leaves: ['drained', 'overwhelmed', 'annoyed'],
  },
  {
    applies: ({ localDate }) => weekdayOf(localDate) === MONDAY,
    chance: 0.5,
    leaves: ['anxious', 'overwhelmed', 'drained'],
  },
  {
    applies: ({ occurredAt }) =>
      partOfDayAt(occurredAt.slice(11, 19)) === 'evening',
    chance: 0.45,
    leaves: ['relaxed', 'content', 'grateful', 'calm'],
  },
];

/** Changes some entries' feelings, with their notes, so that Insights has something to find. */
export function plantPatterns(
  random: Random,
  { entries, tags }: JournalData,
): Entry[] {
  if (entries.length < FEWEST_ENTRIES) {
    return entries;
  }
  return entries.map(entry => {
    const tagNames = tags
      .filter(({ id }) => entry.tagIds.includes(id))
      .map(({ name }) => name);
    const pattern = PATTERNS.find(
      ({ applies, chance }) => applies(entry, tagNames) && random.bool(chance),
    );
    if (!pattern) {
      return entry;
    }
    const emotionId = pickSkewed(random, pattern.leaves);
    const note = sampleNote(random, primaryOf(emotionId).id);
    return { ...entry, emotionId, note };
  });
}

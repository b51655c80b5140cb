import type { EntryInput } from '@/types/journal';
import type { ChosenFeeling } from '@/types/navigation';
import { ALSO_FEELING_LIMIT } from './entryRules';

/** A form's feeling with the user's word for it, and the other feelings of the same moment. */
export type Feelings = Required<
  Pick<EntryInput, 'emotionId' | 'word' | 'isWordFromFinder' | 'alsoFeeling'>
>;

export function feelingsOf({
  emotionId,
  word = '',
  isWordFromFinder = false,
  alsoFeeling = [],
}: ChosenFeeling & Partial<Feelings>): Feelings {
  return { emotionId, word, isWordFromFinder, alsoFeeling };
}

/** Replaces the feeling. A word that the finder filled in goes with it, and one that the user typed stays. */
export function withChangedFeeling(
  feelings: Feelings,
  { emotionId, word = '' }: ChosenFeeling,
): Feelings {
  const isOwnWord = feelings.word.trim() !== '' && !feelings.isWordFromFinder;
  const isSameAgain = emotionId === feelings.emotionId && word === '';
  return {
    ...withoutAddedFeeling(feelings, emotionId),
    emotionId,
    ...(!isOwnWord && !isSameAgain && { word, isWordFromFinder: word !== '' }),
  };
}

export function canAddFeeling({ alsoFeeling }: Feelings): boolean {
  return alsoFeeling.length < ALSO_FEELING_LIMIT;
}

/** Adds a feeling whose entry will have this `id`, unless the form has it already. */
export function withAddedFeeling(
  feelings: Feelings,
  added: ChosenFeeling & { id: string },
): Feelings {
  const isNew = [feelings, ...feelings.alsoFeeling].every(
    ({ emotionId }) => emotionId !== added.emotionId,
  );
  return isNew && canAddFeeling(feelings)
    ? { ...feelings, alsoFeeling: [...feelings.alsoFeeling, added] }
    : feelings;
}

export function withoutAddedFeeling(
  feelings: Feelings,
  emotionId: string,
): Feelings {
  const alsoFeeling = feelings.alsoFeeling.filter(
    other => other.emotionId !== emotionId,
  );
  return { ...feelings, alsoFeeling };
}

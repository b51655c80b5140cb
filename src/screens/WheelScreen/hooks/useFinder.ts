import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useJournal } from '@/hooks/useJournal';
import type { Found } from '@/utils/finder';
import { speaksOfSelfHarm } from '@/utils/support/selfHarm';

export interface Finder {
  text: string;
  setText(text: string): void;
  /** Starts loading the words, which the wheel itself does without. */
  prepare(): void;
  failed: boolean;
  /** Null while there is nothing to look for, or the words have not loaded. */
  found: Found[] | null;
  /** Whether the text calls for the support card. This does not wait for the words. */
  needsSupport: boolean;
}

export function useFinder(): Finder {
  const { isFocused } = useNavigation();
  const [text, setText] = useState('');
  const [wanted, setWanted] = useState(false);
  const hasText = text.trim() !== '';
  const enabled = wanted || hasText;
  const { data: words, isError: failed } = useQuery({
    queryKey: ['finder'],
    queryFn: () => import('@/utils/finder'),
    enabled,
    structuralSharing: false,
  });
  const learnt = useJournal('taughtWords', [], {
    enabled: () => enabled && isFocused(),
  }).data;
  const vocabulary = useMemo(
    () => words?.withLearntWords(learnt ?? []),
    [words, learnt],
  );
  const answer = useMemo(
    () => ({
      found: words && hasText ? words.findFeelings(text, vocabulary) : null,
      needsSupport: hasText && speaksOfSelfHarm(text),
    }),
    [words, vocabulary, hasText, text],
  );
  function prepare(): void {
    setWanted(true);
    // The first call compiles the patterns, which would hold up the first keystroke.
    setTimeout(() => speaksOfSelfHarm('ready'));
  }

  return { text, setText, prepare, failed, ...answer };
}

import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Found } from '@/utils/finder';

export interface Finder {
  text: string;
  setText(text: string): void;
  /** Starts loading the words, which the wheel itself does without. */
  prepare(): void;
  failed: boolean;
  /** Null while there is nothing to look for, or the words have not loaded. */
  found: Found[] | null;
}

export function useFinder(): Finder {
  const [text, setText] = useState('');
  const [wanted, setWanted] = useState(false);
  const { data, isError: failed } = useQuery({
    queryKey: ['finder'],
    queryFn: () => import('@/utils/finder'),
    enabled: wanted || text !== '',
    structuralSharing: false,
  });
  const find = data?.findFeelings;
  const found = useMemo(
    () => (find && text.trim() !== '' ? find(text) : null),
    [find, text],
  );
  return { text, setText, prepare: () => setWanted(true), failed, found };
}

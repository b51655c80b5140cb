import { useEffect, useRef } from 'react';
import { useImportFlow } from '@/hooks/useImportFlow';
import type { Mood } from '@/types/import';
import type { ScreenProps } from '@/types/navigation';

/** Gives the function that opens the wheel, whose answer is then matched with those moods. */
export function useMatchOnWheel({
  navigation,
  route,
}: ScreenProps<'Import'>): (moods: Mood[]) => void {
  const { match } = useImportFlow();
  const waiting = useRef<Mood[]>([]);
  const matched = route.params?.matched;

  useEffect(() => {
    if (matched) {
      const moods = waiting.current.splice(0);
      match(
        Object.fromEntries(moods.map(({ key }) => [key, matched.emotionId])),
      );
      navigation.setParams({ matched: undefined });
    }
  }, [matched, match, navigation]);

  return moods => {
    waiting.current = [...moods];
    navigation.navigate('Wheel', { purpose: 'match' });
  };
}

import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWhenIdle } from '@/hooks/useWhenIdle';

/** Keeps the hidden screen ready to be shown: it reads in an idle moment, at first and after each write. */
export function useReadWhileHidden(
  read: () => unknown,
  isWanted: boolean,
): void {
  const { journal } = useServices();
  const navigation = useAppNavigation();
  const whenIdle = useWhenIdle();

  useEffect(() => {
    if (!isWanted) {
      return;
    }
    const readSoon = (): (() => void) =>
      whenIdle(() => navigation.isFocused() || read());
    let cancel = readSoon();
    const unsubscribe = journal.subscribe(change => {
      if (change !== 'draft') {
        cancel();
        cancel = readSoon();
      }
    });
    return () => {
      cancel();
      unsubscribe();
    };
  }, [isWanted, journal, navigation, read, whenIdle]);
}

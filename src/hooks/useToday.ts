import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/types/time';
import { today } from '@/utils/time/stamps';

const MINUTE = 60_000;

/**
 * The device's date. It is checked as each minute turns, which catches midnight,
 * a new zone and a reset clock alike, and on return to the foreground.
 */
export function useToday(): LocalDate {
  const { appActivity } = useServices();
  const [date, setDate] = useState(today);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE - (Date.now() % MINUTE));
    };
    const check = (): void => {
      setDate(today());
      wait();
    };
    wait();
    const unsubscribe = appActivity.subscribe(check);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appActivity]);

  return date;
}

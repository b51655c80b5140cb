import { create } from 'zustand';
import type { LocalDate } from '@/types/time';

export interface PointedDay {
  date: LocalDate;
  /** The top of the day's cell, from the top of the window. */
  top: number;
  byFinger: boolean;
}

/** The day under a finger or a mouse. It is a store, so that only the ring and the callout redraw. */
export const usePointedDay = create<PointedDay | null>(() => null);

export function clearPointedDay(): void {
  usePointedDay.setState(null, true);
}

import { errorFunction } from 'simple-statistics';
import type { Group } from './tally';

// The test of whether a factor goes with pleasant feelings. docs/methods.md
// gives the method, with the letters that are used here.

/** A month that has entries both with and without the factor. */
export interface ComparedMonth {
  all: Group;
  withFactor: Group;
}

export interface Association {
  /** S: the factor's pleasant entries, less the number that its months would predict. */
  excess: number;
  /** V: the variance of S, if each entry were independent of the others. */
  entryVariance: number;
  /** D(r): its variance if only the days are. */
  dayVariance: number;
  /** W(r): its variance if only the weeks are. Null unless the factor comes in runs. */
  weekVariance: number | null;
  z: number;
  /** Two-sided. */
  p: number;
}

/** The sums of u and r over a day or a week. */
interface Sums {
  u: number;
  r: number;
}

const NO_ENTRIES = { count: 0, pleasant: 0 };

/** Day 0 was a Thursday, and an ISO week starts on Monday. */
const weekOf = (dayNumber: number): number => Math.floor((dayNumber + 3) / 7);

const sumOfSquares = (list: Sums[], letter: keyof Sums): number =>
  list.reduce((sum, sums) => sum + sums[letter] ** 2, 0);

export function associationIn(months: ComparedMonth[]): Association {
  let entryVariance = 0;
  const days: Sums[] = [];
  const byWeek = new Map<number, Sums>();

  for (const { all, withFactor } of months) {
    const n = all.count;
    const meanX = withFactor.count / n;
    const meanY = all.pleasant / n;
    entryVariance +=
      (n ** 2 * meanX * (1 - meanX) * meanY * (1 - meanY)) / (n - 1);

    all.days.forEach((day, dayNumber) => {
      const { count, pleasant } = withFactor.days.get(dayNumber) ?? NO_ENTRIES;
      // Σ (x − x̄) and Σ (x − x̄)(y − ȳ) over the day's entries, multiplied out.
      const u = count - meanX * day.count;
      const r = pleasant - meanX * day.pleasant - meanY * u;
      days.push({ u, r });
      const week = byWeek.get(weekOf(dayNumber)) ?? { u: 0, r: 0 };
      byWeek.set(weekOf(dayNumber), { u: week.u + u, r: week.r + r });
    });
  }

  const weeks = [...byWeek.values()];
  const comesInRuns = sumOfSquares(weeks, 'u') > 2 * sumOfSquares(days, 'u');
  const excess = days.reduce((sum, { r }) => sum + r, 0);
  const dayVariance = sumOfSquares(days, 'r');
  const weekVariance = comesInRuns ? sumOfSquares(weeks, 'r') : null;
  const variance = Math.max(entryVariance, dayVariance, weekVariance ?? 0);
  const z = variance > 0 ? excess / Math.sqrt(variance) : 0;
  // The library's table of the normal distribution ends at z = 3.09, too soon for this.
  const p = 1 - errorFunction(Math.abs(z) / Math.SQRT2);
  return { excess, entryVariance, dayVariance, weekVariance, z, p };
}

import type { Balance, Factor, Finding } from '@/types/patterns';
import type { LocalMonth } from '@/types/time';
import { LEAVES } from '@/utils/emotions/catalogue';
import { isPleasant } from '@/utils/emotions/sides';
import {
  associationIn,
  type Association,
  type ComparedMonth,
} from './association';
import { countOn } from './breakdown';
import { PART_OF_DAY_FACTORS, WEEKDAY_FACTORS } from './factors';
import { addLeaves, type Group, type GroupsByMonth } from './tally';

const FEWEST_DAYS_WITH = 10;
const FEWEST_ENTRIES_WITHOUT = 10;
const LEAST_GAP_POINTS = 10;

/** The chance of any false finding, which all the factors share. */
const SIGNIFICANCE = 0.05;

/** A factor that is on enough days to be tested, with the result. */
export interface TestedFactor extends Association {
  factor: Factor;
  months: (ComparedMonth & { month: LocalMonth })[];
  monthsLeftOut: number;
  withFactor: Balance;
  withoutFactor: Balance;
  dayCount: number;
}

/** Compares a factor's entries with the others of the same months. Null if either are too few. */
export function testFactor(
  factor: Factor,
  own: GroupsByMonth,
  everyMonth: GroupsByMonth,
): TestedFactor | null {
  const months = Array.from(own, ([month, withFactor]) => ({
    month,
    withFactor,
    all: everyMonth.get(month) as Group,
  })).filter(({ all, withFactor }) => withFactor.count < all.count);
  const sum = (valueOf: (month: ComparedMonth) => number): number =>
    months.reduce((total, month) => total + valueOf(month), 0);

  const dayCount = sum(month => month.withFactor.days.size);
  const withFactor = {
    count: sum(month => month.withFactor.count),
    pleasant: sum(month => month.withFactor.pleasant),
  };
  const withoutFactor = {
    count: sum(({ all }) => all.count) - withFactor.count,
    pleasant: sum(({ all }) => all.pleasant) - withFactor.pleasant,
  };
  if (
    dayCount < FEWEST_DAYS_WITH ||
    withoutFactor.count < FEWEST_ENTRIES_WITHOUT
  ) {
    return null;
  }
  return {
    ...associationIn(months),
    factor,
    months,
    monthsLeftOut: everyMonth.size - months.length,
    withFactor,
    withoutFactor,
    dayCount,
  };
}

const sideOf = ({ z }: TestedFactor): Finding['side'] =>
  z > 0 ? 'pleasant' : 'hard';

/** In whole numbers, since 0.6 − 0.5 is under 0.1 in floating point. */
function hasWideGap(tested: TestedFactor): boolean {
  const { withFactor: a, withoutFactor: b } = tested;
  const side = sideOf(tested);
  return (
    100 * (countOn(side, a) * b.count - countOn(side, b) * a.count) >=
    LEAST_GAP_POINTS * a.count * b.count
  );
}

function leafThatDiffersMost(tested: TestedFactor): string {
  const { months, withFactor, withoutFactor } = tested;
  const own = addLeaves(months.map(month => month.withFactor));
  const all = addLeaves(months.map(month => month.all));
  const rise = (id: string): number =>
    (own[id] ?? 0) * withoutFactor.count -
    ((all[id] ?? 0) - (own[id] ?? 0)) * withFactor.count;
  return LEAVES.map(({ id }) => id)
    .filter(id => isPleasant(id) === (sideOf(tested) === 'pleasant'))
    .reduce((best, id) => (rise(id) > rise(best) ? id : best));
}

/** The tested factors that stand out, the strongest first. */
export function findingsAmong(tested: TestedFactor[]): Finding[] {
  const comparisons =
    tested.filter(({ factor }) => factor.kind === 'tag').length +
    WEEKDAY_FACTORS.length +
    PART_OF_DAY_FACTORS.size;
  return tested
    .filter(each => each.p < SIGNIFICANCE / comparisons && hasWideGap(each))
    .sort((a, b) => Math.abs(b.z) - Math.abs(a.z))
    .map(each => ({
      factor: each.factor,
      side: sideOf(each),
      withFactor: each.withFactor,
      withoutFactor: each.withoutFactor,
      dayCount: each.dayCount,
      leafId: leafThatDiffersMost(each),
      months: each.months.map(({ month }) => month),
      monthsLeftOut: each.monthsLeftOut,
    }));
}

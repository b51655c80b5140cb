import type { Tag } from '@/types/journal';
import type { EntryFacts, Patterns, TagBreakdown } from '@/types/patterns';
import type { DateRange } from '@/types/time';
import { PARTS_OF_DAY } from '@/utils/time/partOfDay';
import { breakdownOf } from './breakdown';
import { WEEKDAYS } from './factors';
import { findingsAmong, testFactor, type TestedFactor } from './findings';
import { addLeaves, createTally } from './tally';
import { splitRange, unitFor } from './timeColumns';

/** Works out a period's patterns in short steps, however many entries it has. */
export interface Analysis {
  /** Counts the period's next entries. They come in time order. */
  add(entries: EntryFacts[]): void;
  /** Tests each factor, and awaits `pause` between them. */
  finish(pause?: () => Promise<void>): Promise<Patterns>;
}

export function startAnalysis(
  range: DateRange,
  tags: Pick<Tag, 'id' | 'name'>[],
): Analysis {
  const unit = unitFor(range);
  const columns = splitRange(range, unit);
  const tally = createTally(columns, tags);

  async function finish(pause?: () => Promise<void>): Promise<Patterns> {
    const tested: TestedFactor[] = [];
    const byTag: TagBreakdown[] = [];
    for (const [factor, own] of tally.byFactor) {
      const result = testFactor(factor, own, tally.all);
      if (result) {
        tested.push(result);
      }
      if (factor.kind === 'tag') {
        const { id, name } = factor;
        byTag.push({ id, name, ...breakdownOf(addLeaves(own.values())) });
      }
      await pause?.();
    }

    const months = [...tally.all.values()];
    return {
      all: breakdownOf(addLeaves(months)),
      dayCount: months.reduce((sum, { days }) => sum + days.size, 0),
      findings: findingsAmong(tested),
      testedKinds: [...new Set(tested.map(({ factor }) => factor.kind))],
      overTime: {
        unit,
        columns: columns.map(column => ({
          range: column,
          ...breakdownOf(tally.byColumn.get(column) ?? {}),
        })),
      },
      byTag: byTag.sort((a, b) => b.count - a.count),
      byTimeOfWeek: Object.fromEntries(
        PARTS_OF_DAY.map(part => [
          part,
          WEEKDAYS.map(weekday =>
            breakdownOf(tally.byTimeOfWeek.get(`${part} ${weekday}`) ?? {}),
          ),
        ]),
      ) as Patterns['byTimeOfWeek'],
    };
  }

  return { add: tally.add, finish };
}

import type { ReactNode } from 'react';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { HEADER_MAX_SCALE } from '@/theme';
import { yearOf } from '@/utils/time/calendar';
import { describeRange } from '@/utils/time/describeRange';
import { formatDate } from '@/utils/time/format';
import type { ShownPeriod } from '../hooks/usePeriod';

/** "May 17 to" over "Jun 15", with the year if it is not this one. */
function inTwoLines({ range, reachable }: ShownPeriod): string {
  const isThisYear = yearOf(range.to) >= yearOf(reachable.to);
  const last = formatDate(range.to, isThisYear ? 'monthDay' : 'short');
  return `${formatDate(range.from, 'monthDay')} to\n${last}`;
}

/** Steps to earlier years, or earlier runs of 30 days. All time has nowhere to step. */
export function PeriodStepper({ period }: { period: ShownPeriod }): ReactNode {
  const { kind, offset, range, reachable, show } = period;
  if (kind === 'all') {
    return null;
  }
  const name = kind === 'year' ? describeRange(range) : inTwoLines(period);
  return (
    <Stepper
      unit={kind === 'year' ? 'year' : '30 days'}
      name={name}
      shown={range}
      reachable={reachable}
      onStep={step => show({ kind, offset: offset + step })}
    >
      <Text
        aria-live="polite"
        variant={kind === 'year' ? 'title' : 'captionStrong'}
        maxFontSizeMultiplier={HEADER_MAX_SCALE}
        centered
      >
        {name}
      </Text>
    </Stepper>
  );
}

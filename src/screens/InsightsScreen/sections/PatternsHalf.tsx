import type { UseQueryResult } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { LoadFailed } from '@/components/LoadFailed';
import { Text } from '@/components/Text';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import type { Patterns } from '@/types/patterns';
import { AfterFirstPaint } from '../components/AfterFirstPaint';
import { ShareSummaryButton } from '../components/ShareSummaryButton';
import type { ShownPeriod } from '../hooks/usePeriod';
import { ByTag } from './ByTag';
import { ByTimeOfWeek } from './ByTimeOfWeek';
import { OverTime } from './OverTime';
import type { PatternSectionProps } from './types';
import { WhatStandsOut } from './WhatStandsOut';

const Sections = memo(
  ({ period, patterns }: Omit<PatternSectionProps, 'onOpen'>): ReactNode => {
    const showInSearch = useShowInSearch();
    const section: PatternSectionProps = {
      period,
      patterns,
      onOpen: filters => showInSearch({ ...period.dateFilter, ...filters }),
    };
    return (
      <>
        <WhatStandsOut {...section} />
        <AfterFirstPaint>
          <OverTime {...section} />
          <ByTag {...section} />
          <ByTimeOfWeek {...section} />
          <ShareSummaryButton range={period.range} />
        </AfterFirstPaint>
      </>
    );
  },
);

interface Props {
  period: ShownPeriod;
  query: UseQueryResult<Patterns>;
}

/** What goes with the period's feelings. */
export function PatternsHalf({ period, query }: Props): ReactNode {
  if (query.isError) {
    return <LoadFailed query={query} />;
  }
  return query.data ? (
    <Sections period={period} patterns={query.data} />
  ) : (
    <Text tone="textSecondary" centered>
      Counting your entries…
    </Text>
  );
}

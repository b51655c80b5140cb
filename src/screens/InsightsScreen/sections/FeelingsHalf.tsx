import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadFailed } from '@/components/LoadFailed';
import { useJournal } from '@/hooks/useJournal';
import type { LeafCounts } from '@/types/emotion';
import { AfterFirstPaint } from '../components/AfterFirstPaint';
import { ShareSummaryButton } from '../components/ShareSummaryButton';
import type { ShownPeriod } from '../hooks/usePeriod';
import { MostNamed } from './MostNamed';
import { NeverNamed } from './NeverNamed';
import { Vocabulary } from './Vocabulary';

interface Props {
  period: ShownPeriod;
  inPeriod: UseQueryResult<LeafCounts>;
}

/** The feelings named most in the period, and those named or never named in all time. */
export function FeelingsHalf({ period, inPeriod }: Props): ReactNode {
  const allTime = useJournal('leafCounts', [], { subscribed: useIsFocused() });
  if (allTime.isError || inPeriod.isError) {
    return <LoadFailed query={allTime.isError ? allTime : inPeriod} />;
  }
  return (
    allTime.data &&
    inPeriod.data && (
      <>
        <Vocabulary counts={allTime.data} />
        <MostNamed period={period} counts={inPeriod.data} />
        <AfterFirstPaint>
          <ShareSummaryButton range={period.range} />
          <NeverNamed counts={allTime.data} />
        </AfterFirstPaint>
      </>
    )
  );
}
